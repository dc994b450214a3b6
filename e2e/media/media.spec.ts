import { expect } from "@playwright/test";

import { requestApi } from "../harness/api";
import { test } from "../harness/fixtures";
import {
  attachFiles,
  createFriendConversation,
  createPhoto,
  createVideo,
  submitComposer,
} from "./mediaFixtures";

test("with video off on cellular, no byte of a received video is requested before the tap", async ({
  openApp,
  t,
}) => {
  const { sender, recipient, path } = await createFriendConversation();
  const page = await openApp({
    session: recipient,
    path: "/settings/auto-download",
    devSettings: { networkType: "cellular" },
  });
  const requestedPaths: string[] = [];
  page.on("request", (request) =>
    requestedPaths.push(new URL(request.url()).pathname),
  );
  await page.getByRole("tab", { name: "Cellular" }).click();
  await page.getByRole("switch", { name: "Videos" }).uncheck();
  await page.goto(path);
  const senderPage = await openApp({ session: sender, path });

  await attachFiles(senderPage, t, "library", [createVideo()]);
  await submitComposer(senderPage, t);

  const downloadButton = page.getByRole("button", { name: /^Download Video/ });
  await expect(downloadButton).toBeVisible();
  expect(requestedPaths).not.toContainEqual(
    expect.stringMatching(/^\/media\//),
  );

  await downloadButton.click();
  await page.getByRole("button", { name: "Play video" }).click();

  await expect
    .poll(() =>
      page
        .locator("video")
        .evaluate((video: HTMLVideoElement) => video.currentTime),
    )
    .toBeGreaterThan(0);
  expect(requestedPaths).toContainEqual(expect.stringMatching(/^\/media\//));
});

test("a photo whose upload was interrupted is sent, resized, after a restart", async ({
  openApp,
  t,
}) => {
  const { sender, recipient, path } = await createFriendConversation();
  const page = await openApp({ session: sender, path });
  await page.route("**/media", (route) => route.abort());
  await attachFiles(page, t, "library", [createPhoto("4000x3000")]);
  await Promise.all([page.waitForRequest("**/media"), submitComposer(page, t)]);

  await page.goto("about:blank");
  await page.unrouteAll();
  await page.goto(path);

  await expect(
    page.getByRole("img", { name: "Sent", exact: true }),
  ).toBeVisible();
  const { items } = await requestApi("get", `${path}/messages`, {
    session: recipient,
  });
  expect(items).toMatchObject([{ media: { width: 2048, height: 1536 } }]);
});
