import { serveOutdatedQuotes } from "../credit/serveOutdatedQuotes";
import { signInDemoUser } from "../harness/api";
import { deferFailure } from "../harness/deferFailure";
import { test } from "../harness/fixtures";

const TWO_SEGMENT_TEXT =
  "The parcel should reach you on Monday. The blue box is for Dad and the scarf is for you. " +
  "Ask Paulo to help you carry it up the stairs, because it is heavier than it looks.";

test("sms-thread", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({ session: await signInDemoUser("sam") });
  const input = page.getByRole("textbox", {
    name: t("sms:composer.placeholder"),
  });
  const threadRow = page.getByRole("button", { name: /^Mum, SMS/ });
  await threadRow.waitFor();
  await captureScreen(page, "sms-chats-row");

  await threadRow.click();
  await page.getByTestId("sms").first().waitFor();
  await input.fill(TWO_SEGMENT_TEXT);
  await captureScreen(page, "sms-thread");

  await page.getByText(t("sms:thread.resend")).click();
  await page.getByText(t("sms:confirmations.resend.title")).waitFor();
  await captureScreen(page, "sms-resend");

  await page.getByRole("button", { name: t("cancel") }).click();
  await input.fill(
    "I’ll be there by six – don’t start dinner without me, and save me some cake…",
  );
  await captureScreen(page, "sms-punctuation");

  await input.fill(TWO_SEGMENT_TEXT.repeat(10));
  await page.context().setOffline(true);
  await page
    .getByRole("alert")
    .filter({ hasText: t("offline") })
    .waitFor();
  await captureScreen(page, "sms-too-long-offline");

  await page
    .getByRole("button", { name: t("contacts:actions.callPhone") })
    .click();
  await page.getByText(t("dialer:offline")).waitFor();
  await captureScreen(page, "keypad-offline");
});

test("sms-new", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await signInDemoUser("leila"),
    path: "/sms/new",
  });
  await page.getByRole("textbox").fill("020");
  await page.getByRole("button", { name: t("sms:new.submit") }).click();
  await page.getByText(t("errors:invalid_phone")).waitFor();
  await captureScreen(page, "sms-new-invalid");

  await page.getByRole("textbox").fill("020 7946 0321");
  await page.getByText("+44 20 7946 0321").waitFor();
  await captureScreen(page, "sms-new");

  await page.getByRole("button", { name: t("sms:new.submit") }).click();
  await page
    .getByRole("textbox", { name: t("sms:composer.placeholder") })
    .fill("Table for two at eight?");
  await captureScreen(page, "sms-thread-empty");

  await page.getByRole("button", { name: t("sms:send") }).click();
  await page.getByText(t("sms:confirmations.landline.title")).waitFor();
  await captureScreen(page, "sms-landline");
});

test("sms-unavailable", async ({ openApp, captureScreen, t }) => {
  const { preparePage, failRequests } = deferFailure("/sms");
  const session = await signInDemoUser("sam");
  const page = await openApp({
    session,
    path: "/sms/61491570156",
    preparePage,
  });
  await page.getByRole("textbox").waitFor();
  await captureScreen(page, "sms-loading");

  failRequests();
  await page.getByRole("button", { name: t("retry") }).waitFor();
  await captureScreen(page, "sms-error");

  await page.unrouteAll();
  await page.reload();
  await page.getByText(t("sms:thread.onLinnet")).waitFor();
  await captureScreen(page, "sms-on-linnet");
});

test("sms-refused", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await signInDemoUser("sam"),
    path: "/sms/449098790123",
  });
  await page.getByText(t("errors:premium_number")).waitFor();
  await captureScreen(page, "sms-refused");
});

test("sms-price-changed", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await signInDemoUser("sam"),
    path: "/sms/61491570158",
    preparePage: serveOutdatedQuotes,
  });
  const sendButton = page.getByRole("button", {
    name: t("sms:send"),
    disabled: false,
  });
  await page.getByRole("textbox").fill("Can you come on Tuesday?");
  await sendButton.waitFor();
  await page.unrouteAll({ behavior: "wait" });
  await sendButton.click();
  await page.getByText(t("sms:confirmations.priceChanged.title")).waitFor();
  await captureScreen(page, "sms-price-changed");
});
