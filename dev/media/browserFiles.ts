import axios from "axios";
import { Asset } from "expo-asset";

import type { Files, LocalFile } from "../../src/services/Files";
import { createCacheFileStore, readBlob } from "./createCacheFileStore";
import { createVideoThumbnail } from "./createVideoThumbnail";

const transferClient = axios.create({ validateStatus: () => true });

async function saveToDownloads({ uri, fileName }: LocalFile): Promise<void> {
  Object.assign(document.createElement("a"), {
    href: uri,
    download: fileName,
  }).click();
}

export const browserFiles: Files = {
  cache: createCacheFileStore("media"),
  outbox: createCacheFileStore("outbox"),
  getFileSizeBytes: async (uri) => (await readBlob(uri)).size,
  readAssetText: async (assetModule) =>
    (await readBlob(Asset.fromModule(assetModule).uri)).text(),
  createVideoThumbnail,
  deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),

  async uploadFile({ uri }, fields, { url, headers, signal, onProgress }) {
    return transferClient.postForm(
      url,
      { ...fields, file: await readBlob(uri) },
      {
        headers,
        signal,
        responseType: "text",
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      },
    );
  },

  async downloadFile({ url, headers, signal, onProgress }) {
    const { status, data } = await transferClient.get<Blob>(url, {
      headers,
      signal,
      responseType: "blob",
      onDownloadProgress: ({ progress = 0 }) => onProgress(progress),
    });
    return { status, data: URL.createObjectURL(data) };
  },

  openFile: saveToDownloads,
  shareFile: saveToDownloads,
};
