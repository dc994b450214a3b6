import { expect } from "@playwright/test";

import { createConversation, signInDemoUser } from "../harness/api";
import { test } from "../harness/fixtures";
import {
  attachFiles,
  createFriendConversation,
  createPhoto,
  createVideo,
  submitComposer,
} from "../media/mediaFixtures";

async function getDemoConversation() {
  const session = await signInDemoUser("sam");
  const { id } = await createConversation(
    session,
    await signInDemoUser("mateo"),
  );
  return { session, path: `/conversations/${id}` };
}

test("media-received", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    ...(await getDemoConversation()),
    devSettings: { networkType: "unknown" },
  });
  const getDownloadButton = (kind: string) =>
    page
      .getByLabel(
        t("media:download", { name: t(`media:kinds.${kind}`), size: "" }),
      )
      .last();
  await getDownloadButton("image").waitFor();
  await captureScreen(page, "media-not-downloaded");

  for (const kind of ["image", "image", "video"]) {
    await getDownloadButton(kind).click();
  }
  await page.getByLabel(t("media:playVideo")).waitFor();
  await captureScreen(page, "media-downloaded");

  await page.getByLabel(t("media:playVideo")).click();
  await captureScreen(page, "media-inline-video");

  await page
    .getByLabel(t("media:open", { name: t("media:kinds.image") }))
    .first()
    .click();
  const photo = page.getByRole("img", { name: t("media:kinds.image") });
  await photo.waitFor();
  await captureScreen(page, "media-viewer");

  await page.mouse.dblclick(160, 400, { delay: 40 });
  await captureScreen(page, "media-viewer-zoomed");

  await page.mouse.dblclick(160, 400, { delay: 40 });
  await expect
    .poll(async () => (await photo.boundingBox()).width)
    .toBe(page.viewportSize().width);
  await page.mouse.down();
  await page.mouse.move(160, 650, { steps: 10 });
  await page.mouse.up();
  await photo.waitFor({ state: "detached" });
  await page
    .getByLabel(t("media:open", { name: t("media:kinds.video") }))
    .click({ position: { x: 30, y: 60 } });
  await page.locator("video").waitFor();
  await captureScreen(page, "media-viewer-video");
});

test("media-sending", async ({ openApp, captureScreen, t }) => {
  const { sender, path } = await createFriendConversation();
  const page = await openApp({
    session: sender,
    path,
    devSettings: { permissions: { camera: "denied" } },
  });
  await page.getByLabel(t("media:attachments.add"), { exact: true }).click();
  await captureScreen(page, "media-sources");

  await page.getByText(t("media:sources.image")).click();
  await page.getByText(t("media:permissions.camera.title")).waitFor();
  await captureScreen(page, "media-camera-denied");

  await page.getByLabel(t("cancel")).click();
  await attachFiles(page, t, "library", [createPhoto(), createVideo()]);
  await attachFiles(page, t, "documents", [
    {
      name: "2027年 見積書 final version for the landlord.pdf",
      mimeType: "application/pdf",
      buffer: Buffer.alloc(840_000),
    },
  ]);
  await captureScreen(page, "media-staged");

  const { promise: failureTrigger, resolve: failUploads } =
    Promise.withResolvers<void>();
  await page.route("**/media", async (route) => {
    await failureTrigger;
    await route.fulfill({
      status: 400,
      json: { error: { code: "invalid_media" } },
    });
  });
  await submitComposer(page, t);
  await page.getByLabel(t("media:cancelUpload")).nth(2).waitFor();
  await captureScreen(page, "media-uploading");

  failUploads();
  await page.getByLabel(t("retry")).nth(2).waitFor();
  await captureScreen(page, "media-upload-failed");
});

test("shared-media", async ({ openApp, captureScreen, t }) => {
  const { session, path } = await getDemoConversation();
  const page = await openApp({ session, path: `${path}/media` });
  await page
    .getByLabel(t("media:open", { name: t("media:kinds.video") }))
    .waitFor();
  await captureScreen(page, "shared-media");

  const filesUrlPattern = /category=files/;
  await page.route(filesUrlPattern, (route) => route.abort(), { times: 1 });
  await page.getByRole("tab", { name: t("media:shared.files.label") }).click();
  await page.getByLabel(t("retry")).waitFor();
  await captureScreen(page, "shared-files-error");

  await page.getByLabel(t("retry")).click();
  await page.getByText("Three Ridges.pdf").waitFor();
  await captureScreen(page, "shared-files");
});

test("shared-media-empty", async ({ openApp, captureScreen, t }) => {
  const { sender, path } = await createFriendConversation();
  const page = await openApp({ session: sender, path: `${path}/media` });
  await page.getByText(t("media:shared.visual.emptyTitle")).waitFor();
  await captureScreen(page, "shared-media-empty");
});

test("auto-download", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await signInDemoUser("sam"),
    path: "/settings/auto-download",
  });
  const sizeLimitRow = page.getByText(t("media:autoDownload.sizeLimit"));
  await sizeLimitRow.waitFor();
  await captureScreen(page, "auto-download");

  await sizeLimitRow.click();
  await captureScreen(page, "auto-download-size-limit");
});
