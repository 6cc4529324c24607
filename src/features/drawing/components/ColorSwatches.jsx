import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useTheme } from '../../../shared/styles/theme';
import { penColors } from '../../../shared/styles/tokens';

const COLOR_NAMES = ['black', 'gray', 'red', 'orange', 'yellow', 'green', 'blue', 'pink'];

export function ColorSwatches({ selectedColor, onSelect, className }) {
  const { t } = useTranslation('drawing');
  const { isDark } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={t('color')}
      className={`flex-row flex-wrap justify-evenly ${className}`}
    >
      {penColors.map((color, index) => (
        <Pressable
          key={color}
          role="radio"
          aria-label={t(`colors.${COLOR_NAMES[index]}`)}
          aria-checked={color === selectedColor}
          onPress={() => onSelect(color)}
          className="h-minTouchTarget w-minTouchTarget items-center justify-center active:opacity-60"
        >
          <View
            className={`rounded-full border-2 p-[3px] ${color === selectedColor ? 'border-accent' : 'border-surface'}`}
          >
            <View
              className={`h-[30px] w-[30px] rounded-full ${isDark ? 'border border-white/40' : ''}`}
              style={{ backgroundColor: color }}
            />
          </View>
        </Pressable>
      ))}
    </View>
  );
}
