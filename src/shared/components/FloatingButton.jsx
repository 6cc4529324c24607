import { Pressable } from 'react-native';

import { Icon } from './Icon';

const SHADOW_STYLE = { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.2)' };

/** The round accent button of a screen's main action. `className` positions it. */
export function FloatingButton({ icon, label, onPress, className = '' }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`h-14 w-14 items-center justify-center rounded-full bg-accent active:opacity-80 ${className}`}
      style={SHADOW_STYLE}
    >
      <Icon icon={icon} color="onAccent" size={24} />
    </Pressable>
  );
}
