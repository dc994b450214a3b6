import { chromium, expect } from "@playwright/test";

import { signInDemoUser } from "../harness/api";
import { test } from "../harness/fixtures";
import { launchOptions } from "../harness/launchOptions";

test("voice-note", async ({ openApp, captureScreen, t }) => {
  await using browser = await chromium.launch({
    ...launchOptions,
    args: [
      ...launchOptions.args,
      "--use-fake-ui-for-media-stream",
      "--use-fake-device-for-media-stream",
    ],
  });
  const page = await openApp({
    browser,
    session: await signInDemoUser("sam"),
    devSettings: { permissions: { microphone: "granted" } },
  });
  const getButton = (key) =>
    page.getByRole("button", { name: t(key), exact: true }).last();
  await page.getByRole("button", { name: /^Leila Karimi/ }).click();
  await getButton("voiceNotes:play").waitFor();

  await getButton("voiceNotes:record").hover();
  await page.mouse.down();
  await expect(page.getByRole("timer")).toHaveText(/[3-9٣-٩]$/);
  // Moving up locks the recording.
  await page.mouse.move(350, 500, { steps: 4 });
  await page.mouse.up();
  await captureScreen(page, "voice-note-recording");

  await getButton("voiceNotes:stop").click();
  await page.getByText(t("voiceNotes:effects.robot")).last().click();
  await getButton("voiceNotes:pause").click();
  await captureScreen(page, "voice-note-review");

  await getButton("send").click();
  const sentMessage = page
    .getByTestId("message")
    .filter({ hasText: t("voiceNotes:effects.robot") })
    .last();
  await sentMessage.getByLabel(t("voiceNotes:play"), { exact: true }).click();
  await expect(sentMessage).toContainText(/[0٠]:[0٠][1١2٢]/);
  await getButton("voiceNotes:pause").click();
  await captureScreen(page, "voice-note-sent");
});
