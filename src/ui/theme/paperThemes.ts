import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

import { type ColorScheme, type Theme, themes } from "./themes";

function createPaperTheme(baseTheme: MD3Theme, { colors }: Theme): MD3Theme {
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.accent.fill,
      onPrimary: colors.accent.onFill,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.raised,
      onSurfaceVariant: colors.muted,
      outline: colors.border,
      outlineVariant: colors.border,
      error: colors.danger.text,
      backdrop: colors.scrim,
      elevation: {
        level0: "transparent",
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export const paperThemes: Record<ColorScheme, MD3Theme> = {
  dark: createPaperTheme(MD3DarkTheme, themes.dark),
  light: createPaperTheme(MD3LightTheme, themes.light),
};
