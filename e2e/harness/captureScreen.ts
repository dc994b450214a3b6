import path from "node:path";

import type { Page } from "@playwright/test";

import { type Language, LANGUAGES } from "../../src/i18n/languages";

export interface Variant {
  theme: "dark" | "light";
  language: Language;
  width: number;
  fontScale: number;
}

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

async function applyVariant(
  page: Page,
  { theme, language, width, fontScale }: Variant,
) {
  await page.emulateMedia({ colorScheme: theme });
  // react-native-web misses the change event if the app renders before the next frame.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.setViewportSize({ ...page.viewportSize(), width });
  await page.evaluate(
    ([languageCode, direction, scale]) => {
      // The app reloads unless it has already requested this direction.
      localStorage.setItem("requestedDirection", direction);
      // The server's own pages have no such functions.
      globalThis.setLanguage?.(languageCode);
      globalThis.emulateFontScale?.(scale);
    },
    [language, LANGUAGES[language].direction, fontScale],
  );
}

function formatVariant({ theme, language, width, fontScale }: Variant): string {
  const fontSuffix = fontScale === 1 ? "" : `-font${fontScale}`;
  return `${theme}-${language}-${width}${fontSuffix}`;
}

/** Captures each of `variants`, and leaves the page in the first. */
export async function captureScreen(
  page: Page,
  name: string,
  variants: Variant[],
): Promise<void> {
  // A scene that has resized its page keeps that width.
  const sceneWidth = page.viewportSize().width;
  const sizeOverride =
    sceneWidth === variants[0].width ? {} : { width: sceneWidth };
  // A phone has no hover state.
  await page.mouse.move(0, 0);
  for (const variant of variants) {
    await applyVariant(page, { ...variant, ...sizeOverride });
    await waitForIdlePage(page);
    const fileName = `${name}-${formatVariant(variant)}.png`;
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
  }
  await applyVariant(page, { ...variants[0], ...sizeOverride });
}
