import { serveOutdatedQuotes } from "../credit/serveOutdatedQuotes";
import { signInDemoUser } from "../harness/api";
import { deferFailure } from "../harness/deferFailure";
import { disableToastTimeout } from "../harness/disableToastTimeout";
import { test } from "../harness/fixtures";

test("contacts-and-keypad", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await signInDemoUser("sam"),
    path: "/calls?segment=keypad",
  });
  await page.getByText(t("dialer:hint")).waitFor();
  await captureScreen(page, "keypad-empty");

  await page.getByRole("button", { name: t("contacts:choose") }).click();
  await page.getByText(t("contacts:sections.linnet")).waitFor();
  await captureScreen(page, "contacts-picker");

  await page.getByRole("button", { name: /^Dentist/ }).click();
  await page.getByText(t("dialer:noCreditNeeded")).waitFor();
  await captureScreen(page, "keypad-free");

  await page.getByRole("tab", { name: t("dialer:segments.contacts") }).click();
  await captureScreen(page, "contacts");

  await page.getByRole("searchbox").fill("zzz");
  await page.getByText(t("contacts:noResults")).waitFor();
  await captureScreen(page, "contacts-no-results");

  await page.getByRole("searchbox").fill("");
  await page.getByRole("button", { name: /^Dewi/ }).click();
  await captureScreen(page, "contacts-actions");

  await page.getByText(t("contacts:actions.callPhone")).click();
  await page.getByText(t("rates:lineTypes.mobile")).waitFor();
  await captureScreen(page, "keypad");
});

test("contacts-denied", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await signInDemoUser("leila"),
    path: "/calls?segment=contacts",
    devSettings: { permissions: { contacts: "denied" } },
  });
  await page.getByText(t("contacts:permission.deniedTitle")).waitFor();
  await captureScreen(page, "contacts-denied");
});

test("keypad-refusals", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await signInDemoUser("leila"),
    path: "/calls?segment=contacts",
    devSettings: { permissions: { contacts: "undetermined" } },
  });
  const callButton = page.getByRole("button", {
    name: t("dialer:call"),
    exact: true,
  });
  await page.getByText(t("contacts:permission.title")).waitFor();
  await captureScreen(page, "contacts-permission");

  await page.getByRole("tab", { name: t("dialer:segments.keypad") }).click();
  await disableToastTimeout(page);
  await page.getByRole("button", { name: t("dialer:paste") }).click();
  await page.getByText(t("dialer:nothingToPaste")).waitFor();
  await captureScreen(page, "keypad-nothing-to-paste");

  await page.getByText(t("dialer:nothingToPaste")).click();
  await page.getByRole("textbox").fill("+61491570159");
  await page.getByText(t("dialer:creditNeeded")).waitFor();
  await callButton.click();
  await captureScreen(page, "keypad-no-credit");

  await page.getByRole("button", { name: t("cancel") }).click();
  await page.getByRole("textbox").fill("999");
  await callButton.click();
  await page.getByText(t("dialer:emergency.title")).waitFor();
  await captureScreen(page, "keypad-emergency");

  await page.getByRole("button", { name: t("cancel") }).click();
  await page.setViewportSize({ width: 320, height: 640 });
  await page.getByRole("textbox").fill("+449098790123");
  await page.getByText(t("errors:premium_number")).waitFor();
  await captureScreen(page, "keypad-premium-small");
});

test("contacts-empty", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await signInDemoUser("leila"),
    path: "/calls?segment=contacts",
    devSettings: { addressBook: "empty" },
  });
  await page.getByText(t("contacts:emptyTitle")).waitFor();
  await captureScreen(page, "contacts-empty");
});

test("contacts-loading", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await signInDemoUser("leila"),
    path: "/calls?segment=contacts",
    devSettings: { addressBook: "busy" },
  });
  await page.getByRole("progressbar").last().waitFor();
  await captureScreen(page, "contacts-loading");

  await page.getByRole("tab", { name: t("dialer:segments.keypad") }).click();
  await page.getByRole("button", { name: t("contacts:choose") }).click();
  await captureScreen(page, "contacts-picker-loading");
});

test("contacts-error", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await signInDemoUser("leila"),
    path: "/calls?segment=contacts",
    devSettings: { addressBook: "unreadable" },
  });
  await page.getByText(t("contacts:loadError")).waitFor();
  await captureScreen(page, "contacts-error");
});

test("keypad-unavailable", async ({ openApp, captureScreen, t }) => {
  const { preparePage, failRequests } = deferFailure("/rates/quote");
  const page = await openApp({
    session: await signInDemoUser("sam"),
    path: "/calls?segment=keypad",
    preparePage,
  });
  await page.getByRole("textbox").fill("+61491570159");
  await captureScreen(page, "keypad-loading");

  failRequests();
  await page.getByText(t("errors:server_busy")).waitFor();
  await captureScreen(page, "keypad-error");
});

test("keypad-price-changed", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await signInDemoUser("sam"),
    path: "/calls?segment=keypad",
    preparePage: serveOutdatedQuotes,
  });
  await page.getByRole("textbox").fill("+61491570159");
  await page.getByText(t("rates:lineTypes.mobile")).waitFor();
  await page.unrouteAll({ behavior: "wait" });
  await page
    .getByRole("button", { name: t("dialer:call"), exact: true })
    .click();
  await page.getByText(t("dialer:rateChanged.title")).waitFor();
  await captureScreen(page, "keypad-price-changed");
});
