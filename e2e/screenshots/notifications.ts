import { signInDemoUser } from "../harness/api";
import { test } from "../harness/fixtures";

test("notifications", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await signInDemoUser("noor"),
    devSettings: { permissions: { notifications: "denied" } },
  });
  await page.getByText(t("conversations:list.emptyTitle")).waitFor();
  await captureScreen(page, "notifications-denied");

  await page.goto("/settings/notifications");
  await page.getByText(t("notifications:settings.noPush")).waitFor();
  await captureScreen(page, "notifications-settings");
});
