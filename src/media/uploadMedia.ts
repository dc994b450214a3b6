import { transferFile, type TransferOptions } from "../api/transferFile";
import type { Files } from "../services/Files";
import { setFileUri } from "./downloads/fileStatusStore";
import type { ServerMedia, StagedFile } from "./types";

/** Also caches the file under its new key, so that the sender does not download it. */
export async function uploadMedia(
  files: Files,
  file: StagedFile,
  options?: TransferOptions,
): Promise<ServerMedia> {
  const fields = { kind: file.kind, fileName: file.fileName };
  const media = await transferFile<ServerMedia>(
    "/media",
    (request) => files.uploadFile(file, fields, request),
    options,
  );
  await files.cache
    .copyFile(file, media.mediaKey)
    .then((uri) => setFileUri(media.mediaKey, uri))
    // Without the copy, as on a full disk, the file is downloaded when it is needed.
    .catch(() => files.cache.deleteFile(media.mediaKey));
  return media;
}
