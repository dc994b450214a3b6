import { Semaphore } from "async-mutex";

import { transferFile } from "../../api/transferFile";
import type { Files } from "../../services/Files";
import {
  type FileReference,
  type FileSource,
  getDownloadPath,
  getFileId,
} from "./fileSources";
import {
  getFileStatus,
  resetFileStatuses,
  setFileStatus,
  setFileUri,
  waitForDownload,
} from "./fileStatusStore";

const MAX_CONCURRENT_DOWNLOAD_COUNT = 3;

// Thumbnails have their own queue, so that avatars do not wait for videos.
const thumbnailSemaphore = new Semaphore(MAX_CONCURRENT_DOWNLOAD_COUNT);
const contentSemaphore = new Semaphore(MAX_CONCURRENT_DOWNLOAD_COUNT);

export async function loadFileStatus(
  files: Files,
  source: FileSource,
): Promise<void> {
  const fileId = getFileId(source);
  const store = source.type === "outbox" ? files.outbox : files.cache;
  const uri = await store.findFile(fileId);
  if (!getFileStatus(fileId)) {
    setFileUri(fileId, uri);
  }
}

/** Does nothing if the file is stored or being downloaded. Cancellation does not reject. */
export async function downloadFile(
  files: Files,
  source: FileSource,
): Promise<void> {
  const fileId = getFileId(source);
  const statusName = getFileStatus(fileId)?.name;
  if (statusName === "downloading" || statusName === "ready") {
    return;
  }

  const abortController = new AbortController();
  const { signal } = abortController;
  const onProgress = (progress: number) => {
    if (!signal.aborted) {
      setFileStatus(fileId, { name: "downloading", progress, abortController });
    }
  };
  onProgress(0);

  const semaphore =
    source.type === "thumbnail" ? thumbnailSemaphore : contentSemaphore;
  try {
    const uri = await semaphore.runExclusive(() =>
      transferFile<string>(getDownloadPath(source), files.downloadFile, {
        signal,
        onProgress,
      }),
    );
    setFileUri(
      fileId,
      await files.cache.moveFile({ uri, fileName: source.fileName }, fileId),
    );
  } catch (error) {
    if (!signal.aborted) {
      setFileStatus(fileId, { name: "failed" });
      throw error;
    }
  }
}

/** Finds the file, or starts or joins its download. Resolves with its URI, or with null if it is not on the device afterwards. */
export async function ensureFile(
  files: Files,
  source: FileSource,
): Promise<string | null> {
  await loadFileStatus(files, source);
  await downloadFile(files, source);
  return waitForDownload(getFileId(source));
}

export function cancelDownload(source: FileReference): void {
  const fileId = getFileId(source);
  const status = getFileStatus(fileId);
  if (status?.name === "downloading") {
    status.abortController.abort();
    setFileStatus(fileId, { name: "canceled" });
  }
}

export async function deleteCachedMedia(
  files: Files,
  key: string,
): Promise<void> {
  for (const type of ["content", "thumbnail"] as const) {
    const fileId = getFileId({ type, key });
    cancelDownload({ type, key });
    await files.cache.deleteFile(fileId);
    setFileUri(fileId, null);
  }
}

export async function clearCache(files: Files): Promise<void> {
  await files.cache.deleteAllFiles();
  resetFileStatuses();
}
