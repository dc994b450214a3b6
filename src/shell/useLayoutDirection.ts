import { useEffect } from "react";

import { selectHasCall, useCallStore } from "../calls/callStore";
import { applyLayoutDirection, useDirection } from "../i18n/direction";
import type { Direction } from "../i18n/languages";

/** Returns the direction of the current language, and applies it to the native layout. */
export function useLayoutDirection(): Direction {
  const direction = useDirection();
  const hasCall = useCallStore(selectHasCall);

  useEffect(() => {
    // A new direction reloads the app, which would interrupt a call.
    if (!hasCall) {
      void applyLayoutDirection(direction);
    }
  }, [direction, hasCall]);

  return direction;
}
