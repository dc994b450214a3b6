import { randomUUID } from "node:crypto";

import { expect } from "@playwright/test";

import { inviteUser } from "../calls/fixtures";
import { addCredit, backdateCall } from "../calls/phoneCallSetup";
import {
  createFriendship,
  createUser,
  emitEvent,
  requestApi,
  signInDemoUser,
} from "../harness/api";
import { disableToastTimeout } from "../harness/disableToastTimeout";
import { test } from "../harness/fixtures";

const devSettings = { callMedia: "fake" };
const SMALL_PHONE_SIZE = { width: 320, height: 640 };
/** The fake carrier never answers this number. */
const UNANSWERED_PHONE = "+61491570313";

test("calls-incoming", async ({ openApp, captureScreen, t }) => {
  const [sam, ana, kenji, leila] = await Promise.all(
    ["Sam Okafor", "Ana Ribeiro", "Kenji Mori", "Leila Karimi"].map(createUser),
  );
  const page = await openApp({ session: sam, path: "/calls", devSettings });
  const pressButton = (key: string) =>
    page
      .getByRole("button", { name: t(`calls:actions.${key}`), exact: true })
      .click();
  await page.getByText(t("calls:history.emptyTitle")).waitFor();
  await captureScreen(page, "calls-empty");

  await page.getByText(t("calls:history.emptyAction")).click();
  await page.getByText(t("calls:picker.emptyTitle")).waitFor();
  await captureScreen(page, "calls-new-empty");

  const callId = await inviteUser(ana, sam);
  await page.getByText(t("calls:incoming.app_voice")).waitFor();
  await captureScreen(page, "calls-incoming");

  await pressButton("answer");
  await page.getByText(t("calls:cost.free")).waitFor();
  await captureScreen(page, "calls-active");

  await pressButton("minimize");
  await captureScreen(page, "calls-minimized");

  await pressButton("returnToCall");
  await pressButton("addPerson");
  await page
    .getByPlaceholder(t("calls:picker.searchWithNumbers"))
    .fill("+61491570156");
  await page
    .getByRole("button", { name: /491 570 156/, disabled: false })
    .waitFor();
  await captureScreen(page, "calls-add-number");

  await page.reload();
  await inviteUser(ana, kenji, { callId });
  await emitEvent(kenji, "call:answer", { callId });
  await emitEvent(kenji, "call:media", { callId, isMuted: true });
  await inviteUser(leila, sam);
  await page.getByText(t("calls:actions.holdAndAnswer")).waitFor();
  await captureScreen(page, "calls-waiting");

  await pressButton("holdAndAnswer");
  await page.getByText(t("calls:actions.swap")).waitFor();
  await captureScreen(page, "calls-held");

  await pressButton("end");
  await page.getByRole("img", { name: /^Kenji Mori/ }).waitFor();
  await disableToastTimeout(page);
  await pressButton("addPerson");
  await page.getByText(t("errors:call_full")).waitFor();
  await captureScreen(page, "calls-full");

  await page.getByText(t("errors:call_full")).click();
  await pressButton("hold");
  await page.getByText(t("calls:actions.resume")).waitFor();
  await captureScreen(page, "calls-on-hold");

  await pressButton("resume");
  await page.setViewportSize(SMALL_PHONE_SIZE);
  await inviteUser(leila, sam);
  await page.getByText(t("calls:actions.holdAndAnswer")).waitFor();
  await captureScreen(page, "calls-waiting-small");

  await page.getByRole("button", { name: t("decline") }).click();
  await page.context().setOffline(true);
  await page
    .getByText(t("calls:status.reconnecting"), { exact: true })
    .waitFor();
  await captureScreen(page, "calls-reconnecting-small");
});

test("calls-outgoing", async ({ openApp, captureScreen, t }) => {
  const [sam, kenji] = await Promise.all(
    ["Sam Okafor", "Kenji Mori"].map(createUser),
  );
  await createFriendship(sam, kenji);
  const page = await openApp({ session: sam, path: "/calls", devSettings });

  await page
    .getByRole("button", { name: t("calls:newCall"), exact: true })
    .click();
  await page.getByText("Kenji Mori").click();
  await page.getByText(t("calls:status.calling")).waitFor();
  await captureScreen(page, "calls-outgoing");

  await page.getByRole("button", { name: t("calls:actions.minimize") }).click();
  await page
    .getByRole("button", { name: t("calls:actions.returnToCall") })
    .waitFor();

  await expect(async () => {
    const { items } = await requestApi("get", "/calls/current", {
      session: kenji,
    });
    await emitEvent(kenji, "call:end", { callId: items[0].id });
  }).toPass();
  await page.getByText(t("calls:actions.callAgain")).waitFor();
  await captureScreen(page, "calls-declined");
});

test("calls-long-name", async ({ openApp, captureScreen, t }) => {
  const [sam, caller] = await Promise.all(
    ["Sam Okafor", "Maximiliana Featherstonehaugh-Brown"].map(createUser),
  );
  const callId = await inviteUser(caller, sam);
  const page = await openApp({
    session: sam,
    path: "/calls",
    devSettings: { ...devSettings, permissions: { camera: "denied" } },
  });
  const pressButton = (name: string) =>
    page.getByRole("button", { name, exact: true }).click();
  await page.setViewportSize(SMALL_PHONE_SIZE);
  await page.getByText(t("calls:incoming.app_voice")).waitFor();
  await captureScreen(page, "calls-long-name-incoming");

  await pressButton(t("calls:actions.answer"));
  await pressButton(t("calls:actions.camera"));
  await page.getByText(t("calls:permissions.camera.title")).waitFor();
  await captureScreen(page, "calls-camera-denied");

  await pressButton(t("cancel"));
  await pressButton(t("calls:actions.mute"));
  await emitEvent(caller, "call:hold", { callId, isHeld: true });
  await page.getByRole("img", { name: t("calls:status.held") }).waitFor();
  await captureScreen(page, "calls-long-name-muted");

  await pressButton(t("calls:actions.hold"));
  await page.getByText(t("calls:actions.resume")).waitFor();
  await captureScreen(page, "calls-long-name-held");
});

test("calls-phone-outgoing", async ({ openApp, captureScreen, t }) => {
  const session = await createUser("Sam Okafor");
  addCredit(session, 60);
  await emitEvent(session, "call:invite", {
    callId: randomUUID(),
    kind: "pstn",
    phone: UNANSWERED_PHONE,
  });
  const page = await openApp({ session, path: "/calls" });
  await page.getByText(t("calls:status.calling")).waitFor();
  await captureScreen(page, "calls-phone-outgoing");
});

test("calls-phone", async ({ openApp, captureScreen, t }) => {
  const session = await createUser("Sam Okafor");
  addCredit(session, 60);
  const page = await openApp({ session, path: "/calls" });
  const pressButton = (name: string) =>
    page.getByRole("button", { name, exact: true }).click();
  await page.getByText(t("calls:history.emptyTitle")).waitFor();

  const callId = randomUUID();
  await emitEvent(session, "call:invite", {
    callId,
    kind: "pstn",
    phone: "+61491570157",
  });
  await page.getByRole("timer").waitFor();
  await captureScreen(page, "calls-phone-active");

  const viewportSize = page.viewportSize();
  await page.setViewportSize(SMALL_PHONE_SIZE);
  await captureScreen(page, "calls-phone-active-small");

  await pressButton(t("calls:actions.keypad"));
  await pressButton("4");
  await pressButton("2");
  await captureScreen(page, "calls-phone-keypad-small");

  backdateCall(callId, 530);
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "calls-phone-last-minute-small");

  await page.setViewportSize(viewportSize);
  await captureScreen(page, "calls-phone-last-minute");

  backdateCall(callId, 60);
  await page.getByText(t("calls:outcomes.outOfCredit")).waitFor();
  await captureScreen(page, "calls-phone-summary");

  await pressButton(t("close"));
  await page.getByText(t("calls:kinds.mobile")).waitFor();
  await captureScreen(page, "calls-phone-history");
});

test("calls-unanswered", async ({ openApp, captureScreen, t }) => {
  const [priya, dewi] = await Promise.all(
    ["priya", "dewi"].map(signInDemoUser),
  );
  const callId = await inviteUser(priya, dewi);
  const page = await openApp({ session: priya, path: "/calls", devSettings });
  await page.getByText(t("calls:status.calling")).waitFor();

  backdateCall(callId, 45);
  await page.getByText(t("calls:fallback.sms")).waitFor();
  await captureScreen(page, "calls-unanswered");
});

test("calls-notices", async ({ openApp, captureScreen, t }) => {
  const [sam, ana, kenji] = await Promise.all(
    ["Sam Okafor", "Ana Ribeiro", "Kenji Mori"].map(createUser),
  );
  const callId = await inviteUser(ana, sam);
  const page = await openApp({ session: sam, path: "/calls", devSettings });
  const pressButton = (name: string) =>
    page.getByRole("button", { name, exact: true }).click();
  await pressButton(t("calls:actions.answer"));
  await page.getByText(t("calls:cost.free")).waitFor();

  await inviteUser(ana, kenji, { callId });
  await emitEvent(kenji, "call:answer", { callId });
  await page.getByRole("img", { name: /Kenji Mori/ }).waitFor();
  await disableToastTimeout(page);
  await emitEvent(kenji, "call:end", { callId });
  await page.getByRole("alert").filter({ hasText: "Kenji" }).waitFor();
  await captureScreen(page, "calls-departure");

  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException("Device in use", "NotReadableError"));
  });
  await pressButton(t("calls:actions.camera"));
  await page.getByText(t("calls:notices.cameraFailed")).waitFor();
  await captureScreen(page, "calls-camera-failed");
});
