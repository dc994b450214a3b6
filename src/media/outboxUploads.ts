import { randomUUID } from "expo-crypto";

import { ApiError } from "../api/ApiError";
import type { AttachmentUploader } from "../messages/data/attachments";
import type { Files } from "../services/Files";
import { setFileUri } from "./downloads/fileStatusStore";
import type { OutboxMedia, StagedFile } from "./types";
import { uploadMedia } from "./uploadMedia";

/** Moves a temporary file to where it survives a restart. Pass the result to `sendMessage`. */
export async function createOutboxMedia(
  files: Files,
  { uri, ...properties }: StagedFile,
): Promise<OutboxMedia> {
  const fileId = randomUUID();
  setFileUri(
    fileId,
    await files.outbox.moveFile({ uri, fileName: properties.fileName }, fileId),
  );
  return { ...properties, fileId };
}

export function createAttachmentUploader(files: Files): AttachmentUploader {
  return {
    async upload(attachment, { signal, onProgress }) {
      const uri = await files.outbox.findFile(attachment.fileId);
      if (!uri) {
        throw new ApiError(
          "invalid_media",
          `The outbox has no file with fileId=${attachment.fileId}`,
        );
      }
      const { mediaKey } = await uploadMedia(
        files,
        { ...attachment, uri },
        { signal, onProgress },
      );
      return mediaKey;
    },
    release: ({ fileId }) => files.outbox.deleteFile(fileId),
  };
}
