import { createContext, useContext } from 'react';
import type { StyleSheet } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from '@/constants/colors';

export const ThemeContext = createContext<ColorScheme>('light');

export function useColorScheme(): ColorScheme {
  return useContext(ThemeContext);
}

export function useColors(): Colors {
  return COLORS[useColorScheme()];
}

/** Returns a hook that selects the style sheet of the current colour scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = { light: getStyles(COLORS.light), dark: getStyles(COLORS.dark) };
  return function useStyles() {
    return styleSheets[useColorScheme()];
  };
}
