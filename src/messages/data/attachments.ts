import { create } from "zustand";

import type { Schemas } from "../../api/types";
import type { OutboxMedia } from "../../media/types";

/** A local file that the outbox uploads before it sends the message. */
export type OutboxAttachment = OutboxMedia;

export interface UploadOptions {
  request: Schemas["SendMessageRequest"];
  signal: AbortSignal;
  /** Takes a fraction from 0 to 1. */
  onProgress: (progress: number) => void;
}

export interface AttachmentUploader {
  /** Resolves with the media key. */
  upload(attachment: OutboxAttachment, options: UploadOptions): Promise<string>;
  /** The outbox no longer needs the file. */
  release(attachment: OutboxAttachment): Promise<void>;
}

interface Upload {
  progress: number;
  abortController: AbortController;
}

/** The running uploads by message id. */
const useUploadStore = create<Record<string, Upload>>(() => ({}));

/** Null unless the message's attachment is being uploaded. */
export function useUploadProgress(messageId: string): number | null {
  return useUploadStore((uploads) => uploads[messageId]?.progress ?? null);
}

export async function uploadAttachment(
  uploader: AttachmentUploader,
  attachment: OutboxAttachment,
  request: UploadOptions["request"],
): Promise<string> {
  const abortController = new AbortController();
  const onProgress = (progress: number) =>
    useUploadStore.setState({ [request.id]: { progress, abortController } });
  onProgress(0);
  try {
    return await uploader.upload(attachment, {
      request,
      signal: abortController.signal,
      onProgress,
    });
  } finally {
    useUploadStore.setState(
      ({ [request.id]: _finishedUpload, ...uploads }) => uploads,
      true,
    );
  }
}

export function abortUpload(messageId: string): void {
  useUploadStore.getState()[messageId]?.abortController.abort();
}

export function abortAllUploads(): void {
  Object.keys(useUploadStore.getState()).forEach(abortUpload);
}
