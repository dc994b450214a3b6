import { DefaultTheme, type Theme as NavigationTheme } from "expo-router";
import { useMemo } from "react";

import { useTheme } from "./useTheme";

export function useNavigationTheme(): NavigationTheme {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === "dark",
      colors: {
        primary: colors.accent.text,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.accent.fill,
      },
    }),
    [scheme, colors],
  );
}
