import { vars } from 'nativewind';
import { createContext, useContext } from 'react';
import { View } from 'react-native';

import { themes } from './tokens';

const DARK_THEME_NAMES = ['dark', 'nightview'];

function buildTheme(name) {
  const colors = themes[name];
  const isDark = DARK_THEME_NAMES.includes(name);
  const variables = Object.entries(colors).map(([token, color]) => [`--color-${token}`, color]);
  return {
    name,
    colors,
    isDark,
    colorScheme: isDark ? 'dark' : 'light',
    variableStyle: vars(Object.fromEntries(variables)),
  };
}

const THEMES = new Map(Object.keys(themes).map((name) => [name, buildTheme(name)]));
const ThemeContext = createContext(THEMES.get('light'));

export function getTheme(name) {
  return THEMES.get(name);
}

/** Returns `{name, colors, isDark, colorScheme}`, for props that take no class name. */
export function useTheme() {
  return useContext(ThemeContext);
}

/** A View whose descendants use the theme `name`. */
export function ThemeScope({ name, ...viewProps }) {
  const theme = getTheme(name);
  return (
    <ThemeContext value={theme}>
      <View style={theme.variableStyle} {...viewProps} />
    </ThemeContext>
  );
}
