import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { Icon } from '../../../shared/components/Icon';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { Screen } from '../../../shared/components/Screen';
import { Typography } from '../../../shared/components/Typography';
import { CALENDAR_STYLES } from '../../../shared/stores/settingsSchema';
import { useSetting } from '../../../shared/stores/settingsStore';
import { CalendarStylePreview } from '../../calendar/components/CalendarStylePreview';
import { changeSetting } from '../lib/changeSetting';

const StyleOption = memo(function StyleOption({ calendarStyle, isSelected }) {
  const { t } = useTranslation('settings');
  const name = t(`calendarStyles.${calendarStyle}.name`);
  const description = t(`calendarStyles.${calendarStyle}.description`);
  // The control lies over the card, so that it does not contain the preview's date buttons.
  return (
    <View className="rounded-card bg-surface px-2 pb-3.5">
      <View aria-hidden className="flex-row items-center gap-2 px-2 py-3">
        <View className="flex-1">
          <Typography variant="label" isStrong>
            {name}
          </Typography>
          <Typography variant="caption" color="textMuted">
            {description}
          </Typography>
        </View>
        <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'accent' : 'border'} />
      </View>
      <CalendarStylePreview calendarStyle={calendarStyle} />
      <Pressable
        role="radio"
        aria-label={name}
        aria-checked={isSelected}
        accessibilityHint={description}
        onPress={() => changeSetting('calendarStyle', calendarStyle)}
        className={`absolute inset-0 rounded-card border-2 active:bg-border active:opacity-40 ${isSelected ? 'border-accent' : 'border-surface'}`}
      />
    </View>
  );
});

export function CalendarStyleScreen() {
  const { t } = useTranslation('settings');
  const selectedStyle = useSetting('calendarStyle');
  return (
    <Screen>
      <NavigationHeader title={t('routes.CalendarStyle')} />
      <ScrollView contentContainerClassName="gap-3 px-gutter pb-6 pt-1">
        {CALENDAR_STYLES.map((style) => (
          <StyleOption key={style} calendarStyle={style} isSelected={style === selectedStyle} />
        ))}
      </ScrollView>
    </Screen>
  );
}
