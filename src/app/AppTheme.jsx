import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance } from 'react-native';

import { useSetting } from '../shared/stores/settingsStore';
import { getTheme, ThemeScope } from '../shared/styles/theme';

export function AppTheme({ children }) {
  const theme = getTheme(useSetting('theme'));

  useEffect(() => {
    // The native colour scheme styles the keyboard, system pickers and Android's navigation bar.
    Appearance.setColorScheme(theme.colorScheme);
    SystemUI.setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeScope name={theme.name} className="flex-1 bg-background">
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeScope>
  );
}
