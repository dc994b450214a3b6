import { execFileSync } from "node:child_process";

import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import {
  createConversation,
  createFriendship,
  createUser,
} from "../harness/api";

interface FilePayload {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

function encodeWithFfmpeg(source: string, ...outputOptions: string[]): Buffer {
  return execFileSync("ffmpeg", [
    "-loglevel",
    "error",
    "-f",
    "lavfi",
    "-i",
    source,
    ...outputOptions,
    "-",
  ]);
}

export function createPhoto(size = "800x600"): FilePayload {
  const buffer = encodeWithFfmpeg(
    `gradients=size=${size}:c0=orange:c1=indigo:seed=1`,
    "-frames:v",
    "1",
    "-f",
    "mjpeg",
  );
  return { name: "photo.jpg", mimeType: "image/jpeg", buffer };
}

export function createVideo(): FilePayload {
  const buffer = encodeWithFfmpeg(
    "testsrc=size=160x120:duration=3:rate=10",
    "-c:v",
    "libvpx",
    "-t",
    "3",
    "-f",
    "webm",
  );
  return { name: "video.webm", mimeType: "video/webm", buffer };
}

export async function createFriendConversation() {
  const sender = await createUser("Alice Moreau");
  const recipient = await createUser("Bruno Costa");
  await createFriendship(sender, recipient);
  const { id } = await createConversation(sender, recipient);
  return { sender, recipient, path: `/conversations/${id}` };
}

export async function attachFiles(
  page: Page,
  t: TFunction,
  source: "library" | "documents",
  files: FilePayload[],
) {
  await page.getByLabel(t("media:attachments.add"), { exact: true }).click();
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    page
      .getByRole("button", { name: t(`media:sources.${source}`), exact: true })
      .click(),
  ]);
  await fileChooser.setFiles(files);
  await page.getByLabel(t("media:attachments.caption")).waitFor();
}

export function submitComposer(page: Page, t: TFunction) {
  return page.getByRole("button", { name: t("send"), exact: true }).click();
}
