import { ScrollView, View } from 'react-native';

import { Typography } from '../../../shared/components/Typography';

/** Scrolling content above `actions`, the buttons at the bottom of the screen. */
export function StepLayout({ actions, children }) {
  return (
    <>
      <ScrollView contentContainerClassName="gap-4 px-screenMargin pb-4 pt-1">
        {children}
      </ScrollView>
      <View className="gap-1 px-screenMargin pb-3 pt-2">{actions}</View>
    </>
  );
}

export function StepHint({ children }) {
  return (
    <Typography variant="label" color="textMuted" className="px-1">
      {children}
    </Typography>
  );
}
