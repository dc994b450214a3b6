import { expect, type Page } from "@playwright/test";

import { inviteUser, pressButton, test } from "../calls/fixtures";

/** Makes every connection of `page` report enough packet loss to suspend its video. */
function simulatePacketLoss(page: Page): Promise<void> {
  return page.evaluate(() => {
    const stats = {
      type: "remote-inbound-rtp",
      kind: "audio",
      fractionLost: 0.5,
    };
    RTCPeerConnection.prototype.getStats = async () =>
      new Map([["audio", stats]]);
  });
}

test("calls-video", async ({ openCallDevice, captureScreen, t }) => {
  const [ana, sam] = await Promise.all([
    openCallDevice("Ana Ribeiro", 440),
    openCallDevice("Sam Okafor", 1000),
  ]);

  await inviteUser(ana.session, sam.session, { kind: "app_video" });
  await sam.page.getByText(t("calls:incoming.app_video")).waitFor();
  await captureScreen(sam.page, "calls-video-incoming");

  await pressButton(sam, t("calls:actions.answer"));
  await pressButton(ana, t("calls:actions.camera"));
  await sam.page.locator("video").nth(1).waitFor();
  await captureScreen(sam.page, "calls-video");

  const peerTile = sam.page.getByRole("img", { name: "Ana Ribeiro" });
  await peerTile.click();
  await captureScreen(sam.page, "calls-video-expanded");

  await peerTile.click();
  await pressButton(sam, t("calls:actions.minimize"));
  await captureScreen(sam.page, "calls-video-minimized");

  await pressButton(ana, t("calls:actions.end"));
  await sam.page.getByRole("tab", { name: t("shell:tabs.chats") }).click();
  await sam.page.getByText(t("calls:start.app_video"), { exact: true }).click();
  await sam.page.getByTestId("message").waitFor();
  await captureScreen(sam.page, "calls-timeline");

  await pressButton(sam, t("calls:start.app_video"));
  await sam.page.locator("video").waitFor();
  await captureScreen(sam.page, "calls-video-outgoing");
});

test("calls-video-conference", async ({ openCallDevice, captureScreen, t }) => {
  const [ana, sam, kenji] = await Promise.all([
    openCallDevice("Ana Ribeiro", 440),
    openCallDevice("Sam Okafor", 1000),
    openCallDevice("Kenji Mori", 1700),
  ]);
  const callId = await inviteUser(ana.session, sam.session);
  await pressButton(sam, t("calls:actions.answer"));
  await sam.page.getByText(t("calls:cost.free")).waitFor();
  await inviteUser(ana.session, kenji.session, { callId });
  await pressButton(kenji, t("calls:actions.answer"));
  await pressButton(kenji, t("calls:actions.mute"));
  for (const device of [ana, kenji, sam]) {
    await pressButton(device, t("calls:actions.camera"));
  }
  await expect(sam.page.locator("video")).toHaveCount(3);
  await captureScreen(sam.page, "calls-video-conference");

  await simulatePacketLoss(sam.page);
  await sam.page.getByText(t("calls:status.videoPaused")).waitFor();
  await captureScreen(sam.page, "calls-video-conference-paused");
});

test("calls-video-paused", async ({ openCallDevice, captureScreen, t }) => {
  const [ana, sam] = await Promise.all([
    openCallDevice("Ana Ribeiro", 440),
    openCallDevice("Sam Okafor", 1000),
  ]);
  await inviteUser(ana.session, sam.session, { kind: "app_video" });
  await pressButton(sam, t("calls:actions.answer"));
  await pressButton(ana, t("calls:actions.camera"));
  await expect(sam.page.locator("video")).toHaveCount(2);

  await simulatePacketLoss(sam.page);
  await sam.page.getByText(t("calls:status.videoPaused")).waitFor();
  await captureScreen(sam.page, "calls-video-paused");

  await pressButton(sam, t("calls:actions.mute"));
  await sam.page.setViewportSize({ width: 320, height: 640 });
  await captureScreen(sam.page, "calls-video-paused-small");
});
