import { useEffect } from "react";

import { applyLayoutDirection, useDirection } from "../i18n/direction";
import type { Direction } from "../i18n/languages";

/** Returns the direction of the current language, and applies it to the native layout. */
export function useLayoutDirection(): Direction {
  const direction = useDirection();

  useEffect(() => {
    void applyLayoutDirection(direction);
  }, [direction]);

  return direction;
}
