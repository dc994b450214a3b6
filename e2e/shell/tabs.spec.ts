import { expect } from "@playwright/test";

import { LANGUAGES } from "../../src/i18n/languages";
import { signInDemoUser } from "../harness/api";
import { test } from "../harness/fixtures";

// Low enough for every list of the demo account to overflow.
const VIEWPORT = { width: 390, height: 480 };

function getMaxScrollOffset(): number {
  return Math.max(
    ...[...document.querySelectorAll("div")].map(({ scrollTop }) => scrollTop),
  );
}

function listTruncatedTexts(elements: Element[]): string[] {
  return elements
    .filter(({ scrollWidth, clientWidth }) => scrollWidth > clientWidth)
    .map(({ textContent }) => textContent);
}

test("pressing the active tab scrolls its list to the top", async ({
  openApp,
}) => {
  const page = await openApp({
    session: await signInDemoUser("sam"),
    preparePage: (newPage) => newPage.setViewportSize(VIEWPORT),
  });

  for (const name of ["Chats", "Calls", "Channels", "Discover", "Me"]) {
    await test.step(name, async () => {
      const tab = page
        .getByRole("tab", { name: new RegExp(`^${name}`) })
        .last();
      await tab.click();
      await page.mouse.move(VIEWPORT.width / 2, 300);
      await expect(async () => {
        await page.mouse.wheel(0, 300);
        expect(await page.evaluate(getMaxScrollOffset)).toBeGreaterThan(0);
      }).toPass();

      await tab.click();

      await expect.poll(() => page.evaluate(getMaxScrollOffset)).toBe(0);
    });
  }
});

for (const language of ["fr", "ja", "vi"] as const) {
  test(`tab labels in ${language} fit a 320-wide screen at 200% text size`, async ({
    openApp,
  }) => {
    const page = await openApp({
      session: await signInDemoUser("noor"),
      language,
      preparePage: (newPage) =>
        newPage.setViewportSize({ ...VIEWPORT, width: 320 }),
    });
    const { me } = LANGUAGES[language].resources.shell.tabs;
    const tabBar = page.getByRole("tablist").filter({ hasText: me });
    await tabBar.waitFor();

    await page.evaluate(() => globalThis.emulateFontScale(2));

    await expect
      .poll(() => tabBar.getByText(/./).evaluateAll(listTruncatedTexts))
      .toEqual([]);
  });
}
