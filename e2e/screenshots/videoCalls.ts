import { inviteUser, pressButton, test } from "../calls/fixtures";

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
