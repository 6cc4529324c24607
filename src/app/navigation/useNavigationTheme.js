import { DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from '../../shared/styles/theme';

export function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [colors, isDark],
  );
}
