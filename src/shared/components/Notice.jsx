import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Typography } from './Typography';

const TONES = {
  danger: { borderClass: 'border-danger', iconColor: 'danger' },
  neutral: { borderClass: 'border-border', iconColor: 'textMuted' },
};

/** A banner with a message and an optional next step. */
export function Notice({ icon, message, actionLabel, onAction, tone = 'danger', className = '' }) {
  const { borderClass, iconColor } = TONES[tone];
  return (
    <View
      role="alert"
      className={`min-h-buttonHeight flex-row items-center gap-2.5 rounded-card border bg-surface px-gutter ${borderClass} ${className}`}
    >
      <Icon icon={icon} color={iconColor} size={20} />
      <Typography maxFontSizeMultiplier={1.3} variant="label" className="flex-1 py-2">
        {message}
      </Typography>
      {onAction && (
        <Pressable
          role="button"
          aria-label={actionLabel}
          onPress={() => onAction()}
          className="min-h-minTouchTarget min-w-minTouchTarget max-w-[40%] justify-center active:opacity-60"
        >
          <Typography
            maxFontSizeMultiplier={1.3}
            variant="label"
            color="accent"
            isStrong
            className="text-right"
          >
            {actionLabel}
          </Typography>
        </Pressable>
      )}
    </View>
  );
}
