import { signInDemoUser } from "../harness/api";
import { test } from "../harness/fixtures";

test("settings", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await signInDemoUser("sam"),
    path: "/settings",
  });
  const signOutRow = page.getByText(t("settings:signOut.action"));
  await signOutRow.waitFor();
  await captureScreen(page, "settings");

  await signOutRow.click();
  await page.getByText(t("settings:signOut.message")).waitFor();
  await captureScreen(page, "settings-sign-out");

  await page.getByLabel(t("cancel")).click();
  await page.getByText(t("settings:appearance.title")).click();
  await page.getByText(t("settings:appearance.dark")).waitFor();
  await captureScreen(page, "settings-appearance");
});

test("settings-language", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await signInDemoUser("sam"),
    path: "/settings/language",
  });
  await page.getByText(t("settings:languageRestartNotice")).waitFor();
  await captureScreen(page, "settings-language");
});
