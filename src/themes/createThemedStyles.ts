import { StyleSheet } from 'react-native';

import { THEMES } from './theme';
import type { Theme } from './theme';
import { useTheme } from './ThemeProvider';

/** Builds one style sheet per theme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets = {
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
    light: StyleSheet.create(buildStyles(THEMES.light)),
  };
  return function useStyles(): Styles {
    return styleSheets[useTheme().name];
  };
}
