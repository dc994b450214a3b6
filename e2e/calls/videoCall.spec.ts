import { expect } from "@playwright/test";

import { connectCall, pressButton, test } from "./fixtures";

test("a voice call becomes video, which keeps playing in a movable window", async ({
  openCallDevice,
}) => {
  const [ana, kenji] = await Promise.all([
    openCallDevice("Ana", 440),
    openCallDevice("Kenji", 1000),
  ]);
  const floatingWindow = kenji.page.getByRole("button", {
    name: "Return to call",
  });
  const countFrames = () =>
    floatingWindow
      .locator("video")
      .evaluate((video) => video.getVideoPlaybackQuality().totalVideoFrames);
  await connectCall(ana, kenji);

  await pressButton(ana, "Camera");
  await pressButton(kenji, "Minimise call");
  await kenji.page.getByRole("tab", { name: "Me" }).click();
  const initialFrameCount = await countFrames();
  await expect.poll(countFrames).toBeGreaterThan(initialFrameCount + 10);

  await floatingWindow.hover();
  await kenji.page.mouse.down();
  await kenji.page.mouse.move(120, 260, { steps: 12 });
  await kenji.page.mouse.up();
  await expect
    .poll(() => floatingWindow.boundingBox())
    .toMatchObject({ x: 12, y: 115 });
});
