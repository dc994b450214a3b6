import { createUser, signInDemoUser } from "../harness/api";
import { test } from "../harness/fixtures";

test("me-tab", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await signInDemoUser("sam"),
    path: "/me",
  });
  const qrCodeButton = page.getByLabel(t("profile:pin.showQrCode"));
  await qrCodeButton.waitFor();
  await captureScreen(page, "me");

  await qrCodeButton.click();
  await page.getByText(t("profile:pin.description")).waitFor();
  await captureScreen(page, "me-qr-code");
});

test("me-long-name-offline", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await createUser("Maria Fernanda de Albuquerque Vasconcelo"),
    path: "/me",
    devSettings: { networkType: "none" },
  });
  await page.getByText(t("offline"), { exact: true }).waitFor();
  await captureScreen(page, "me-long-name-offline");
});

test("edit-profile", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await signInDemoUser("sam"),
    path: "/settings/profile",
  });
  await page.getByLabel(t("profile:form.handle")).waitFor();
  await captureScreen(page, "edit-profile");
});
