import { useTheme } from '../styles/theme';

/** `icon` is a Lucide component and `color` is a theme colour name. */
export function Icon({ icon: Glyph, color = 'text', size = 22 }) {
  const { colors } = useTheme();
  return <Glyph color={colors[color]} size={size} strokeWidth={1.8} />;
}
