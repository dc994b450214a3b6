import { createContext, useContext } from "react";

import { type Theme, themes } from "./themes";

export const ThemeContext = createContext<Theme>(themes.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
