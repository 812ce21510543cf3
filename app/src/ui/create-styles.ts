import { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, useIsDark, type Colors } from './theme.ts';

/** Builds a style sheet once per colour scheme, and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
