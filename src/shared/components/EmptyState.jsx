import { ScrollView } from 'react-native';

import { Button } from './Button';
import { Mascot } from './Mascot';
import { Typography } from './Typography';

export function EmptyState({ pose, title, message, actionLabel, onAction }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center px-8 pb-14 pt-4"
    >
      <Mascot pose={pose} />
      <Typography role="heading" variant="title" className="mt-4 text-center">
        {title}
      </Typography>
      <Typography variant="label" color="textMuted" className="mt-2 max-w-[280px] text-center">
        {message}
      </Typography>
      {onAction && <Button label={actionLabel} onPress={onAction} className="mt-6 min-w-[180px]" />}
    </ScrollView>
  );
}
