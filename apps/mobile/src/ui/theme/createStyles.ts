import { StyleSheet } from 'react-native';

import { useTheme } from './ThemeProvider';
import { themes, type Theme } from './themes';

/** Builds one style sheet per color scheme and returns a hook that selects the active one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };

  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
