import { signInDemoUser } from "../harness/api";
import { deferFailure } from "../harness/deferFailure";
import { test } from "../harness/fixtures";

test("sticker-picker", async ({ openApp, captureScreen, t }) => {
  const { preparePage, failRequests } = deferFailure("/sticker-packs");
  const page = await openApp({
    session: await signInDemoUser("sam"),
    preparePage,
  });
  await page.getByRole("button", { name: /^Leila Karimi/ }).click();
  await page.getByText("Tickets are booked").waitFor();
  await page
    .getByRole("button", { name: t("stickers:title"), exact: true })
    .click();
  await captureScreen(page, "sticker-picker-loading");

  failRequests();
  const retryButton = page.getByRole("button", { name: t("retry") });
  await retryButton.waitFor();
  await captureScreen(page, "sticker-picker-error");

  await page.unrouteAll();
  await retryButton.click();
  await page
    .getByRole("button", { name: t("stickers:names.on-my-way") })
    .locator("img")
    .first()
    .waitFor();
  await captureScreen(page, "sticker-picker");
});
