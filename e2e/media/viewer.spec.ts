import { expect } from "@playwright/test";

import { test } from "../harness/fixtures";
import {
  createFriendConversation,
  createPhoto,
  createVideo,
  dragPointer,
  sendMedia,
} from "./mediaFixtures";

for (const [language, olderDistance] of [
  ["en", 300],
  ["ar", -300],
] as const) {
  test.describe(language, () => {
    test.use({ language });

    test("a swipe from the start edge shows the older photo", async ({
      openApp,
      t,
    }) => {
      const { sender, recipient, conversationId, path } =
        await createFriendConversation();
      await sendMedia(sender, conversationId, createPhoto(), "Older");
      await sendMedia(sender, conversationId, createPhoto(), "Newer");
      const page = await openApp({ session: recipient, path });
      const viewer = page.locator("[aria-modal]");
      await page
        .getByTestId("message")
        .filter({ hasText: "Newer" })
        .getByLabel(t("media:open", { name: t("media:kinds.image") }))
        .click();
      await viewer.getByText("Newer").hover();

      await dragPointer(page, { x: olderDistance, y: 0 });

      await expect(viewer.getByText("Older")).toBeVisible();
    });
  });
}

test("the viewer seeks a video, and closes with a vertical drag", async ({
  openApp,
}) => {
  const { sender, recipient, conversationId, path } =
    await createFriendConversation();
  await sendMedia(sender, conversationId, createVideo(60));
  const page = await openApp({ session: recipient, path: `${path}/media` });
  const video = page.locator("video");
  await page.getByLabel("Open Video").click();

  await page.getByRole("button", { name: "Pause" }).click();
  await page.getByRole("slider", { name: "Video" }).click();

  await expect
    .poll(() =>
      video.evaluate(({ currentTime }: HTMLVideoElement) => currentTime),
    )
    .toBeCloseTo(30, 0);

  await dragPointer(page, { x: 0, y: 300 });

  await expect(page).toHaveURL(`${path}/media`);
});

test("a zoomed photo pans instead of closing the viewer", async ({
  openApp,
}) => {
  const { sender, recipient, conversationId, path } =
    await createFriendConversation();
  await sendMedia(sender, conversationId, createPhoto());
  const page = await openApp({ session: recipient, path: `${path}/media` });
  const photo = page.getByLabel("Media viewer").locator("img").last();
  const expectZoomedPhoto = () =>
    expect
      .poll(async () => (await photo.boundingBox()).width)
      .toBe(4 * page.viewportSize().width);
  await page.getByLabel("Open Photo").click();
  await expect(page.getByRole("button", { name: "Share" })).toBeEnabled();

  await page.getByLabel("Media viewer").dblclick({ delay: 40 });
  await expectZoomedPhoto();
  await dragPointer(page, { x: 0, y: 300 });

  await expectZoomedPhoto();
});
