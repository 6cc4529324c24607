import { ActivityIndicator, Pressable } from 'react-native';

import { Icon } from './Icon';
import { Typography } from './Typography';
import { useTheme } from '../styles/theme';

const VARIANTS = {
  primary: { containerClass: 'bg-text', color: 'surface' },
  outlined: { containerClass: 'border border-text', color: 'text' },
  muted: { containerClass: 'bg-surfaceMuted', color: 'text' },
  danger: { containerClass: 'bg-danger', color: 'surface' },
  text: { containerClass: '', color: 'textMuted' },
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isDisabled = false,
  isLoading = false,
  className = '',
}) {
  const { colors } = useTheme();
  const { containerClass, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`min-h-buttonHeight flex-row items-center justify-center gap-2 rounded-button px-5 py-2 active:opacity-70 ${containerClass} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isLoading && <ActivityIndicator size="small" color={colors[color]} />}
      {icon && !isLoading && <Icon icon={icon} color={color} size={18} />}
      <Typography
        variant="label"
        color={color}
        isStrong={variant !== 'text'}
        className="shrink text-center"
      >
        {label}
      </Typography>
    </Pressable>
  );
}
