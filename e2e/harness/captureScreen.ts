import path from "node:path";

import type { Page } from "@playwright/test";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
const IDLE_DURATION_MS = 250;
// Spinners and call timers never become idle.
const IDLE_TIMEOUT_MS = 2_000;

/** Waits for fonts and images, and until the DOM has stopped changing. */
function waitForIdlePage(page: Page): Promise<void> {
  return page.evaluate(
    async ([idleDurationMs, timeoutMs]) => {
      const deadline = performance.now() + timeoutMs;
      let lastChangeTime = performance.now();
      const observer = new MutationObserver(() => {
        lastChangeTime = performance.now();
      });
      observer.observe(document.body, {
        attributes: true,
        childList: true,
        subtree: true,
      });
      while (
        performance.now() < Math.min(lastChangeTime + idleDurationMs, deadline)
      ) {
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
      await document.fonts.ready;
      await Promise.allSettled(
        [...document.images]
          .filter((image) => image.loading !== "lazy")
          .map((image) => image.decode()),
      );
    },
    [IDLE_DURATION_MS, IDLE_TIMEOUT_MS],
  );
}

export async function captureScreen(
  page: Page,
  theme: "dark" | "light",
  fileName: string,
): Promise<void> {
  await page.emulateMedia({ colorScheme: theme });
  // A phone has no hover state.
  await page.mouse.move(0, 0);
  await waitForIdlePage(page);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
}
