import { Pressable } from 'react-native';

import { Icon } from './Icon';

export function IconButton({ icon, label, onPress, color, size, isDisabled = false }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-minTouchTarget w-minTouchTarget items-center justify-center rounded-full active:bg-surfaceMuted ${isDisabled ? 'opacity-30' : ''}`}
    >
      <Icon icon={icon} color={color} size={size} />
    </Pressable>
  );
}
