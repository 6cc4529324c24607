import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { FolderDot } from './FolderDot';
import { Icon } from '../../../shared/components/Icon';
import { folderColors } from '../../../shared/styles/tokens';

export function FolderColorPicker({ selectedColor, onSelect }) {
  const { t } = useTranslation('notes');
  return (
    <View role="radiogroup" aria-label={t('folders.color')} className="flex-row flex-wrap gap-y-1">
      {Object.keys(folderColors).map((color) => {
        const isSelected = color === selectedColor;
        return (
          <Pressable
            key={color}
            role="radio"
            aria-label={t(`colors.${color}`)}
            aria-checked={isSelected}
            onPress={() => onSelect(color)}
            // Five widths of 20% overflow the row by a rounding error at some screen densities.
            className="w-[19.9%] items-center active:opacity-60"
          >
            <View
              className={`h-12 w-12 items-center justify-center rounded-full border-2 ${isSelected ? 'border-text' : 'border-surface'}`}
            >
              <FolderDot color={color} size={36} />
              {isSelected && (
                <View className="absolute inset-0 items-center justify-center">
                  <Icon icon={Check} color="surface" size={20} />
                </View>
              )}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
