import type { Page } from "@playwright/test";

import { durations } from "../../src/ui/theme/tokens";

/** Keeps each later toast until it is pressed, because capturing several variants takes longer than `toastMs`. */
export function disableToastTimeout(page: Page): Promise<void> {
  return page.evaluate((toastMs) => {
    const { setTimeout } = window;
    Object.assign(window, {
      setTimeout: (
        handler: TimerHandler,
        delayMs?: number,
        ...args: unknown[]
      ) => (delayMs === toastMs ? 0 : setTimeout(handler, delayMs, ...args)),
    });
  }, durations.toastMs);
}
