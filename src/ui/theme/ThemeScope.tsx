import type { ReactNode } from "react";
import { ThemeProvider as PaperThemeProvider } from "react-native-paper";

import { paperThemes } from "./paperThemes";
import { type ColorScheme, themes } from "./themes";
import { ThemeContext } from "./useTheme";

interface ThemeScopeProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** Renders its subtree in `scheme`, whatever the user's preference is. */
export function ThemeScope({ scheme, children }: ThemeScopeProps) {
  return (
    <ThemeContext value={themes[scheme]}>
      <PaperThemeProvider theme={paperThemes[scheme]}>
        {children}
      </PaperThemeProvider>
    </ThemeContext>
  );
}
