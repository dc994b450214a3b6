import { expect } from "@playwright/test";

import { signInDemoUser } from "../harness/api";
import { test } from "../harness/fixtures";

// Low enough for every list of the demo account to overflow.
const VIEWPORT = { width: 390, height: 480 };

function getMaxScrollOffset(): number {
  return Math.max(
    ...[...document.querySelectorAll("div")].map(({ scrollTop }) => scrollTop),
  );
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
