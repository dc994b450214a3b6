import { createContext, useContext } from "react";

import type { Direction } from "../../i18n/languages";
import type { Typeface } from "./typefaces";

export interface InterfaceScript {
  typeface: Typeface;
  direction: Direction;
}

// A context, so that text in long lists holds no i18next subscription of its own.
export const InterfaceScriptContext = createContext<InterfaceScript>({
  typeface: "atkinson",
  direction: "ltr",
});

/** Returns the typeface and layout direction of the interface language. */
export function useInterfaceScript(): InterfaceScript {
  return useContext(InterfaceScriptContext);
}
