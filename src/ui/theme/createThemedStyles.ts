import {
  type ImageStyle,
  StyleSheet,
  type TextStyle,
  type ViewStyle,
} from "react-native";

import { type Theme, themes } from "./themes";
import { useTheme } from "./useTheme";

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Builds the styles once per color scheme and returns a hook that selects them. */
export function createThemedStyles<const Styles extends NamedStyles>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    dark: StyleSheet.create(createStyles(themes.dark)),
    light: StyleSheet.create(createStyles(themes.light)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
