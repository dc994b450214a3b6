import { Asset } from "expo-asset";
import { randomUUID } from "expo-crypto";
import { Directory, File, Paths, UploadType } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { getThumbnailAsync } from "expo-video-thumbnails";

import type {
  Files,
  LocalFile,
  TransferRequest,
  TransferResponse,
} from "../Files";
import { createDirectoryFileStore } from "./createDirectoryFileStore";

// expo-file-system reports the status of a refused download only in its error message.
const ERROR_STATUS_PATTERN = /status:? (\d{3})/;

export function createNativeFiles(): Files {
  return {
    cache: createDirectoryFileStore(new Directory(Paths.cache, "media")),
    outbox: createDirectoryFileStore(new Directory(Paths.document, "outbox")),
    getFileSizeBytes: async (uri) => new File(uri).size,
    readAssetText,
    createVideoThumbnail: async (videoUri) =>
      (await getThumbnailAsync(videoUri)).uri,
    deleteTemporaryFile: async (uri) => new File(uri).delete(),
    uploadFile,
    downloadFile,
    openFile,
    shareFile,
  };
}

async function readAssetText(assetModule: number): Promise<string> {
  const asset = await Asset.fromModule(assetModule).downloadAsync();
  return new File(asset.localUri ?? asset.uri).text();
}

async function uploadFile(
  { uri, mimeType }: LocalFile,
  fields: Record<string, string>,
  { url, headers, signal, onProgress }: TransferRequest,
): Promise<TransferResponse> {
  const { status, body } = await new File(uri).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: "file",
    mimeType,
    parameters: fields,
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) =>
      onProgress(bytesSent / totalBytes),
  });
  return { status, data: body };
}

async function downloadFile({
  url,
  headers,
  signal,
  onProgress,
}: TransferRequest): Promise<TransferResponse> {
  const file = new File(Paths.cache, randomUUID());
  try {
    await File.downloadFileAsync(url, file, {
      headers,
      signal,
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress(bytesWritten / totalBytes),
    });
    return { status: 200, data: file.uri };
  } catch (error) {
    if (file.exists) {
      file.delete();
    }
    const status = ERROR_STATUS_PATTERN.exec(String(error))?.[1];
    if (!status) {
      throw error;
    }
    return { status: Number(status), data: "" };
  }
}

/** Falls back to the share sheet when no installed app can show the file. */
async function openFile(localFile: LocalFile): Promise<void> {
  const file = new File(localFile.uri);
  await ((await file.canPreview()) ? file.preview() : shareFile(localFile));
}

function shareFile({ uri, mimeType }: LocalFile): Promise<void> {
  return shareAsync(uri, { mimeType });
}
