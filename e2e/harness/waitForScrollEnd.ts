import type { Locator } from "@playwright/test";

/** react-native-web and then FlashList each wait this long after their last scroll event. */
const SCROLL_END_DELAY_MS = 100;

/**
 * Waits until `row` has stopped moving and its list has noticed. FlashList's web build
 * corrects its position from the last offset that it saw, and can lose a correction
 * while it assumes a scroll. Its phone builds correct relative to the native offset.
 */
export async function waitForScrollEnd(row: Locator): Promise<void> {
  // Hovering waits until the element has stopped moving.
  await row.hover();
  // Timers in the page fire after the libraries' own, however busy the machine is.
  await row.page().evaluate(async (delayMs) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    await new Promise(requestAnimationFrame);
  }, SCROLL_END_DELAY_MS);
}
