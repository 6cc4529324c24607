import { ScrollView } from 'react-native';

import { Button } from './Button';
import { CenteredMessage } from './CenteredMessage';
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
      {message ? <CenteredMessage message={message} className="mt-2 w-full max-w-[300px]" /> : null}
      {onAction && <Button label={actionLabel} onPress={onAction} className="mt-6 min-w-[180px]" />}
    </ScrollView>
  );
}
