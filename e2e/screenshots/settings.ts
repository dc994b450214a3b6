import { createUser, requestApi, signInDemoUser } from "../harness/api";
import { deferFailure } from "../harness/deferFailure";
import { test } from "../harness/fixtures";

const DEVICE_SESSIONS = [
  { deviceName: "iPhone 17", systemName: "iOS 26.1", isCurrent: true },
  { deviceName: "Pixel 9", systemName: "Android 16", isCurrent: false },
  { deviceName: null, systemName: null, isCurrent: false },
].map((session, index) => ({
  ...session,
  id: String(index),
  lastActiveAt: new Date().toISOString(),
}));

test("settings", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await signInDemoUser("sam"),
    path: "/settings",
    preparePage: (newPage) =>
      newPage.route("**/auth/sessions", (route) =>
        route.fulfill({ json: { items: DEVICE_SESSIONS } }),
      ),
  });
  const pressButton = (key: string) =>
    page
      .getByRole("button", { name: t(key) })
      .last()
      .click();
  await page.getByText(t("settings:privacy.title"), { exact: true }).waitFor();
  await captureScreen(page, "settings");

  for (const [key, name] of [
    ["settings:language", "settings-language"],
    ["settings:blocked.title", "blocked-users-empty"],
  ]) {
    await pressButton(key);
    await captureScreen(page, name);
    await page.goBack();
  }

  await pressButton("settings:devices.title");
  await captureScreen(page, "devices");
  await page.getByRole("button", { name: "Pixel 9" }).click();
  await captureScreen(page, "devices-confirmation");
  await pressButton("cancel");
  await page.goBack();

  await pressButton("settings:deletion.title");
  await captureScreen(page, "delete-account");
  await pressButton("settings:deletion.submit");
  await captureScreen(page, "delete-account-confirmation");
  await pressButton("cancel");
  await page.goBack();

  await pressButton("settings:signOut.action");
  await captureScreen(page, "settings-sign-out");

  await pressButton("cancel");
  await pressButton("settings:appearance.title");
  await captureScreen(page, "settings-appearance");
});

test("delete-account-states", async ({ openApp, captureScreen, t }) => {
  const { preparePage, failRequests } = deferFailure("/me");
  const page = await openApp({
    session: await createUser("Alice Moreau"),
    path: "/settings/delete-account",
  });
  const getButton = (key) => page.getByRole("button", { name: t(key) }).last();
  await getButton("settings:deletion.submit").click();
  await preparePage(page);
  await getButton("settings:deletion.confirm").click();
  await captureScreen(page, "delete-account-submitting");

  failRequests();
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "delete-account-error");
});

test("devices-single", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await createUser("Alice Moreau"),
    path: "/settings/devices",
  });
  await page.getByText(t("settings:devices.noOthers")).waitFor();
  await captureScreen(page, "devices-single");
});

test("about", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await signInDemoUser("sam"),
    path: "/settings/about",
  });
  const licensesRow = page.getByText(t("settings:about.licenses"));
  await licensesRow.waitFor();
  await captureScreen(page, "about");

  await licensesRow.click();
  await captureScreen(page, "licenses");

  await page.getByText("@dicebear/core").click();
  await captureScreen(page, "license-text");
});

test("blocked-users", async ({ openApp, captureScreen }) => {
  const session = await createUser("Alice Moreau");
  const { user } = await createUser("Maria Fernanda de Albuquerque Vasconcelo");
  await requestApi("put", `/blocks/${user.id}`, { session });
  const page = await openApp({ session, path: "/settings/blocked-users" });
  await page.getByText(user.displayName).waitFor();
  await captureScreen(page, "blocked-users");
});

for (const [name, apiPath] of [
  ["devices", "/auth/sessions"],
  ["blocked-users", "/blocks"],
]) {
  test(`${name}-states`, async ({ openApp, captureScreen, t }) => {
    const { preparePage, failRequests } = deferFailure(apiPath);
    const page = await openApp({
      session: await createUser("Alice Moreau"),
      path: `/settings/${name}`,
      preparePage,
    });
    await page.getByRole("progressbar").waitFor();
    await captureScreen(page, `${name}-loading`);

    failRequests();
    await page.getByRole("button", { name: t("retry") }).waitFor();
    await captureScreen(page, `${name}-error`);
  });

  test(`${name}-offline`, async ({ openApp, captureScreen, t }) => {
    const page = await openApp({
      session: await createUser("Alice Moreau"),
      path: `/settings/${name}`,
      devSettings: { networkType: "none" },
    });
    await page.getByRole("button", { name: t("retry") }).waitFor();
    await captureScreen(page, `${name}-offline`);
  });
}
