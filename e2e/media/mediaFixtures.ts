import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import {
  createConversation,
  createFriendship,
  createUser,
  emitEvent,
  type Session,
} from "../harness/api";

const DRAG_STEP_COUNT = 20;
const DRAG_DURATION_SECONDS = 0.3;
const KIND_BY_MIME_TYPE = {
  "application/pdf": "file",
  "audio/wav": "voice",
  "image/jpeg": "image",
  "video/webm": "video",
};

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

export function createVideo(durationSeconds = 3): FilePayload {
  const buffer = encodeWithFfmpeg(
    `testsrc=size=160x120:duration=${durationSeconds}:rate=10`,
    "-c:v",
    "libvpx",
    "-t",
    String(durationSeconds),
    "-f",
    "webm",
  );
  return { name: "video.webm", mimeType: "video/webm", buffer };
}

export function createVoiceNote(): FilePayload {
  const buffer = encodeWithFfmpeg(
    "sine=duration=14:sample_rate=16000,tremolo=f=0.4:d=0.9",
    "-f",
    "wav",
  );
  return { name: "voice.wav", mimeType: "audio/wav", buffer };
}

export function createDocument(name: string): FilePayload {
  return { name, mimeType: "application/pdf", buffer: Buffer.alloc(840_000) };
}

export async function createFriendConversation() {
  const sender = await createUser("Alice Moreau");
  const recipient = await createUser("Bruno Costa");
  await createFriendship(sender, recipient);
  const { id } = await createConversation(sender, recipient);
  return {
    sender,
    recipient,
    conversationId: id,
    path: `/conversations/${id}`,
  };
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

export async function sendMedia(
  sender: Session,
  conversationId: string,
  file: FilePayload,
  body?: string,
) {
  const kind = KIND_BY_MIME_TYPE[file.mimeType];
  const form = new FormData();
  form.set("kind", kind);
  form.set("file", new Blob([file.buffer]), file.name);
  const response = await fetch(`${process.env.E2E_SERVER_URL}/media`, {
    method: "POST",
    headers: { Authorization: `Bearer ${sender.token}`, Connection: "close" },
    body: form,
  });
  const { mediaKey } = await response.json();
  await emitEvent(sender, "message:send", {
    id: randomUUID(),
    conversationId,
    kind,
    mediaKey,
    body,
  });
}

/** Drags by `distance` through the center of the page. Fixed timestamps keep the velocity independent of the load. */
export async function dragPointer(
  page: Page,
  distance: { x: number; y: number },
) {
  const { width, height } = page.viewportSize();
  const devTools = await page.context().newCDPSession(page);
  const startTimeSeconds = Date.now() / 1000;
  const dispatchMouseEvent = (type, progress: number) =>
    devTools.send("Input.dispatchMouseEvent", {
      type,
      button: "left",
      x: width / 2 + distance.x * (progress ** 2 - 0.5),
      y: height / 2 + distance.y * (progress ** 2 - 0.5),
      timestamp: startTimeSeconds + progress * DRAG_DURATION_SECONDS,
    });

  await dispatchMouseEvent("mousePressed", 0);
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    await dispatchMouseEvent("mouseMoved", step / DRAG_STEP_COUNT);
  }
  await dispatchMouseEvent("mouseReleased", 1);
}
