import { expect } from "@playwright/test";

import { createConversation, signInDemoUser } from "../harness/api";
import { deferFailure } from "../harness/deferFailure";
import { test } from "../harness/fixtures";
import {
  attachFiles,
  createDocument,
  createFriendConversation,
  createPhoto,
  createVideo,
  createVoiceNote,
  sendMedia,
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
});

test("media-downloading", async ({ openApp, captureScreen, t }) => {
  const { sender, recipient, conversationId, path } =
    await createFriendConversation();
  for (const file of [
    createPhoto(),
    createDocument(
      "Tenancy agreement for the Harbour Street flat, signed by both.pdf",
    ),
    createVoiceNote(),
  ]) {
    await sendMedia(sender, conversationId, file);
  }
  const { promise: failureTrigger, resolve: failDownloads } =
    Promise.withResolvers<void>();
  const page = await openApp({
    session: recipient,
    path,
    preparePage: (newPage) =>
      newPage.route("**/media/*", async (route) => {
        await failureTrigger;
        await route.abort();
      }),
  });
  await page.getByLabel(t("media:cancelDownload")).nth(1).waitFor();
  await captureScreen(page, "media-downloading");

  failDownloads();
  await expect(page.getByLabel(t("media:cancelDownload"))).toHaveCount(0);
  await captureScreen(page, "media-download-failed");
});

test("media-viewer", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    ...(await getDemoConversation()),
    devSettings: { networkType: "unknown" },
  });
  const viewer = page.locator("[aria-modal]");
  const openViewer = (kind: string) =>
    page
      .getByLabel(t("media:open", { name: t(`media:kinds.${kind}`) }))
      .first()
      .click({ position: { x: 30, y: 100 } });

  await openViewer("image");
  await expect(viewer.getByLabel(t("share"))).toBeEnabled();
  await captureScreen(page, "media-viewer");

  await page.mouse.dblclick(160, 400, { delay: 40 });
  await captureScreen(page, "media-viewer-zoomed");
  await viewer.getByLabel(t("close")).click();

  await openViewer("video");
  await viewer.getByLabel(t("media:playback.pause")).click();
  await viewer
    .getByRole("slider", { name: t("media:kinds.video"), exact: true })
    .click();
  await captureScreen(page, "media-viewer-video");
});

test("media-viewer-caption", async ({ openApp, captureScreen, t }) => {
  const { sender, recipient, conversationId, path } =
    await createFriendConversation();
  await sendMedia(
    sender,
    conversationId,
    createPhoto("600x1400"),
    "The sky from the ferry, just before we lost the signal. ".repeat(3),
  );
  const page = await openApp({
    session: recipient,
    path,
    preparePage: (newPage) =>
      newPage.route("**/media/*", (route) => route.abort()),
  });

  await page
    .getByLabel(t("media:open", { name: t("media:kinds.image") }))
    .click({ position: { x: 30, y: 300 } });
  await page.getByLabel(t("media:viewer.title")).waitFor();
  await captureScreen(page, "media-viewer-failed");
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
    createDocument("2027年 見積書 final version for the landlord.pdf"),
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
  const { preparePage, failRequests } = deferFailure(`${path}/media`);
  const page = await openApp({
    session,
    path: `${path}/media`,
    preparePage,
  });
  await page
    .getByRole("tab", { name: t("media:shared.files.label") })
    .waitFor();
  await captureScreen(page, "shared-media-loading");

  failRequests();
  await page.getByLabel(t("retry")).waitFor();
  await captureScreen(page, "shared-media-error");

  await page.unrouteAll();
  await page.getByLabel(t("retry")).click();
  await page
    .getByLabel(t("media:open", { name: t("media:kinds.video") }))
    .waitFor();
  await captureScreen(page, "shared-media");

  await page.getByRole("tab", { name: t("media:shared.files.label") }).click();
  await page.getByText("Three Ridges.pdf").waitFor();
  await captureScreen(page, "shared-files");
});

test("shared-media-empty", async ({ openApp, captureScreen, t }) => {
  const { sender, path } = await createFriendConversation();
  const page = await openApp({ session: sender, path: `${path}/media` });
  await page.getByText(t("media:shared.visual.emptyTitle")).waitFor();
  await captureScreen(page, "shared-media-empty");

  await page.getByRole("tab", { name: t("media:shared.files.label") }).click();
  await page.getByText(t("media:shared.files.emptyTitle")).waitFor();
  await captureScreen(page, "shared-files-empty");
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

  await page.getByRole("radio").first().click();
  await page.getByText(t("media:storage.clear")).click();
  await page.getByText(t("media:storage.clearMessage")).waitFor();
  await captureScreen(page, "auto-download-clear-cache");
});
