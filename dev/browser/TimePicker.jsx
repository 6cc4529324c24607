import { useTheme } from '../../src/shared/styles/theme';
import { fontSize, radius, spacing } from '../../src/shared/styles/tokens';

export function TimePicker({ label, value, onChange }) {
  const { colors } = useTheme();
  return (
    <input
      type="time"
      autoFocus
      aria-label={label}
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        padding: spacing.gutter,
        border: `1px solid ${colors.border}`,
        borderRadius: radius.button,
        background: 'none',
        color: colors.text,
        fontFamily: 'PretendardJP-SemiBold',
        fontSize: fontSize.title,
      }}
    />
  );
}
