import { chromium, expect } from "@playwright/test";

import { sendMessage, signInDemoUser } from "../harness/api";
import { test } from "../harness/fixtures";
import { launchOptions } from "../harness/launchOptions";
import { createFriendConversation } from "../media/mediaFixtures";

test("voice-note", async ({ openApp, captureScreen, t }) => {
  await using browser = await chromium.launch({
    ...launchOptions,
    args: [
      ...launchOptions.args,
      "--use-fake-ui-for-media-stream",
      "--use-fake-device-for-media-stream",
    ],
  });
  const { sender, recipient, conversationId, path } =
    await createFriendConversation();
  await sendMessage(recipient, conversationId, "How did it go?");
  const page = await openApp({
    browser,
    session: sender,
    path,
    devSettings: { permissions: { microphone: "granted" } },
  });
  const getButton = (key) =>
    page.getByRole("button", { name: t(key), exact: true }).last();
  await page.getByTestId("message").waitFor();

  // A touch, because capturing moves the mouse.
  const devTools = await page.context().newCDPSession(page);
  const { x, y } = await getButton("voiceNotes:record").boundingBox();
  const dispatchTouch = (type, offsetY) =>
    devTools.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: [{ x: x + 20, y: y + offsetY }],
    });
  await dispatchTouch("touchStart", 20);
  await expect(page.getByRole("timer")).toHaveText(/[3-9٣-٩۳-۹]$/);
  await captureScreen(page, "voice-note-held");

  // Moving up locks the recording.
  for (const offsetY of [-20, -80, -140, -200]) {
    await dispatchTouch("touchMove", offsetY);
  }
  await getButton("voiceNotes:stop").waitFor();
  await dispatchTouch("touchEnd", -200);
  await captureScreen(page, "voice-note-recording");

  await getButton("voiceNotes:stop").click();
  await page
    .getByRole("radio", { name: t("voiceNotes:effects.robot") })
    .click();
  await getButton("media:playback.pause").click();
  await captureScreen(page, "voice-note-review");

  await getButton("send").click();
  const sentMessage = page
    .getByTestId("message")
    .filter({ hasText: t("voiceNotes:effects.robot") })
    .last();
  // The play button is replaced during the upload.
  await sentMessage.getByLabel(t("messages:status.sent")).waitFor();
  await sentMessage
    .getByLabel(t("media:playback.play"), { exact: true })
    .click();
  await expect(sentMessage).toContainText(/[0٠۰]:[0٠۰][12١٢۱۲]/);
  await getButton("media:playback.pause").click();
  await captureScreen(page, "voice-note-sent");
});

test("voice-note-denied", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await signInDemoUser("sam"),
    devSettings: { permissions: { microphone: "denied" } },
  });
  await page.getByRole("button", { name: /^Leila Karimi/ }).click();
  await page.getByText("Tickets are booked").waitFor();

  await page.getByLabel(t("voiceNotes:record")).click();
  await page.getByText(t("voiceNotes:permission.message")).waitFor();
  await captureScreen(page, "voice-note-denied");
});
