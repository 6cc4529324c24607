import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Typography } from '../../../shared/components/Typography';
import { THEME_NAMES } from '../../../shared/stores/settingsSchema';
import { useSetting } from '../../../shared/stores/settingsStore';
import { ThemeScope } from '../../../shared/styles/theme';
import { changeSetting } from '../lib/changeSetting';

/** A miniature screen in the colours of the theme `name`: a title, a card and a button. */
function ThemePreview({ name }) {
  return (
    <ThemeScope name={name}>
      <View className="aspect-square overflow-hidden rounded-thumbnail border border-border bg-background px-1.5 pt-2">
        <View className="h-1 w-1/2 rounded-full bg-text" />
        <View className="mt-1 flex-1 gap-1 rounded-t-md bg-surface p-1">
          <View className="h-0.5 rounded-full bg-textMuted opacity-50" />
          <View className="h-0.5 w-1/2 rounded-full bg-textMuted opacity-50" />
        </View>
        <View className="absolute bottom-1 right-1 h-4 w-4 rounded-full bg-accent" />
      </View>
    </ThemeScope>
  );
}

export function ThemePicker() {
  const { t } = useTranslation('settings');
  const selectedName = useSetting('theme');
  return (
    <View role="radiogroup" aria-label={t('theme.label')} className="flex-row gap-1 p-3">
      {THEME_NAMES.map((name) => {
        const isSelected = name === selectedName;
        const label = t(`theme.options.${name}`);
        return (
          <Pressable
            key={name}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => changeSetting('theme', name)}
            className="flex-1 gap-1 active:opacity-60"
          >
            <View
              className={`rounded-button border-2 p-0.5 ${isSelected ? 'border-accent' : 'border-surface'}`}
            >
              <ThemePreview name={name} />
            </View>
            <Typography
              variant="caption"
              color={isSelected ? 'text' : 'textMuted'}
              numberOfLines={2}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
              className="text-center"
            >
              {label}
            </Typography>
          </Pressable>
        );
      })}
    </View>
  );
}
