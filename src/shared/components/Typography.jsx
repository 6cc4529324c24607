import { Text } from 'react-native';

const SIZE_CLASSES = {
  display: 'text-display',
  title: 'text-title',
  heading: 'text-heading',
  body: 'text-body',
  label: 'text-label',
  caption: 'text-caption',
  cell: 'text-cell',
};
const STRONG_VARIANTS = ['display', 'title', 'heading'];

const COLOR_CLASSES = {
  text: 'text-text',
  textMuted: 'text-textMuted',
  accent: 'text-accent',
  onAccent: 'text-onAccent',
  surface: 'text-surface',
  holiday: 'text-holiday',
  saturday: 'text-saturday',
  danger: 'text-danger',
  success: 'text-success',
};

// iOS shrinks text to its minimum size if rounding puts the frame below a fixed line height.
const AUTO_LINE_HEIGHT_STYLE = { lineHeight: undefined };

export function Typography({
  variant = 'body',
  color = 'text',
  isStrong = STRONG_VARIANTS.includes(variant),
  className = '',
  ...textProps
}) {
  const fontClass = isStrong ? 'font-strong' : 'font-regular';
  return (
    <Text
      className={`${fontClass} ${SIZE_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
      style={textProps.adjustsFontSizeToFit ? AUTO_LINE_HEIGHT_STYLE : undefined}
      {...textProps}
    />
  );
}
