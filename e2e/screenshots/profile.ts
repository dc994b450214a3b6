import { createUser, signInDemoUser } from "../harness/api";
import { disableToastTimeout } from "../harness/disableToastTimeout";
import { test } from "../harness/fixtures";
import { pauseRequests } from "../harness/pauseRequests";

test("me-tab", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await signInDemoUser("sam"),
    path: "/me",
  });
  await page.context().grantPermissions(["clipboard-write"]);
  const qrCodeButton = page.getByLabel(t("profile:pin.showQrCode"));
  await qrCodeButton.waitFor();
  await captureScreen(page, "me");

  await qrCodeButton.click();
  await page.getByText(t("profile:pin.description")).waitFor();
  await captureScreen(page, "me-qr-code");

  await disableToastTimeout(page);
  await page.getByRole("button", { name: t("copy") }).click();
  await captureScreen(page, "me-pin-copied");

  await page.getByText(t("profile:pin.copied")).click();
  await page.getByRole("button", { name: t("profile:pin.regenerate") }).click();
  await captureScreen(page, "me-pin-confirmation");

  await pauseRequests(page, "**/me/pin");
  await page
    .getByRole("button", { name: t("profile:pin.regenerateConfirm") })
    .click();
  await captureScreen(page, "me-pin-submitting");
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

  await page.route("**/me", (route) => route.abort());
  await page.getByLabel(t("profile:form.handle")).fill("sam_okafor");
  await page.getByRole("button", { name: t("save") }).click();
  await page.getByText(t("errors:offline")).waitFor();
  await captureScreen(page, "edit-profile-offline");

  await page.getByLabel(t("profile:form.handle")).fill("sam okafor");
  await page.getByRole("button", { name: t("back"), exact: true }).click();
  await captureScreen(page, "edit-profile-discard");

  await page.getByRole("button", { name: t("cancel"), exact: true }).click();
  await page.getByRole("button", { name: t("media:avatar.add") }).click();
  await captureScreen(page, "edit-profile-photo");
});

test("edit-profile-submitting", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await createUser("Alice Moreau"),
    path: "/me",
  });
  await page.getByRole("button", { name: t("profile:edit") }).click();
  await page
    .getByLabel(t("profile:form.name"), { exact: true })
    .fill("Alice Laurent");
  const resumeRequests = await pauseRequests(page, "**/me");
  await page.getByRole("button", { name: t("save"), exact: true }).click();
  await captureScreen(page, "edit-profile-submitting");

  await disableToastTimeout(page);
  resumeRequests();
  await page.getByText(t("profile:saved")).waitFor();
  await captureScreen(page, "edit-profile-saved");
});
