import { signInDemoUser } from "../harness/api";
import { test } from "../harness/fixtures";

test("sticker-picker", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({ session: await signInDemoUser("sam") });
  await page.getByRole("button", { name: /^Leila Karimi/ }).click();
  await page.getByText("Tickets are booked").waitFor();
  await page
    .getByRole("button", { name: t("stickers:title"), exact: true })
    .click();
  await page
    .getByRole("tab", { name: "Animals" })
    .locator("img")
    .first()
    .waitFor();
  await captureScreen(page, "sticker-picker");
});
