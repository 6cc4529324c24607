import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Typography } from './Typography';

const SIZES = {
  small: { containerClass: 'min-h-[30px] px-3', textVariant: 'caption', iconSize: 14 },
  large: { containerClass: 'min-h-[38px] px-4', textVariant: 'label', iconSize: 16 },
};

function getSurfaceClass(isSelected, isOutlined) {
  if (isSelected) return 'bg-accent';
  return isOutlined ? 'border border-border' : 'bg-surfaceMuted';
}

/** A pill. With `onPress` it is a button, or a radio button if `isSelected` is a boolean. */
export function Chip({
  label,
  accessibilityLabel = label,
  icon,
  trailingIcon,
  color = 'text',
  size = 'small',
  isSelected,
  isOutlined = false,
  onPress,
}) {
  const { containerClass, textVariant, iconSize } = SIZES[size];
  const contentColor = isSelected ? 'onAccent' : color;
  const pill = (
    <View
      className={`max-w-full flex-row items-center justify-center gap-1.5 rounded-chip py-1 ${containerClass} ${getSurfaceClass(isSelected, isOutlined)}`}
    >
      {icon && <Icon icon={icon} color={contentColor} size={iconSize} />}
      <Typography variant={textVariant} color={contentColor} isStrong className="shrink">
        {label}
      </Typography>
      {trailingIcon && <Icon icon={trailingIcon} color={contentColor} size={iconSize} />}
    </View>
  );
  if (!onPress) return pill;
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="min-h-minTouchTarget min-w-minTouchTarget max-w-full justify-center active:opacity-60"
    >
      {pill}
    </Pressable>
  );
}
