import { readFileSync } from "node:fs";

import { httpClient } from "../api/client";
import type { Files, FileStore } from "../services/Files";
import type { MediaPicker } from "../services/MediaPicker";

const FILE_SIZE_BYTES = 2048;

/** Transfers reach `fakeServer`, where the body of an upload is its fields and `uri`. */
export function createFakeFiles() {
  return {
    cache: createFakeFileStore("cache"),
    outbox: createFakeFileStore("outbox"),
    getFileSizeBytes: jest.fn(async () => FILE_SIZE_BYTES),
    readAssetText: async (assetPath) => readFileSync(assetPath, "utf8"),
    createVideoThumbnail: jest.fn(async (videoUri) => `${videoUri}.jpg`),
    deleteTemporaryFile: jest.fn(async () => undefined),
    uploadFile: ({ uri }, fields, { url, headers }) =>
      httpClient.post(getPath(url), { ...fields, uri }, { headers }),
    async downloadFile({ url, headers }) {
      const { status } = await httpClient.get(getPath(url), {
        headers,
      });
      return { status, data: "file:///temporary" };
    },
    openFile: jest.fn(async () => undefined),
    shareFile: jest.fn(async () => undefined),
  } satisfies Files;
}

/** Every picker is canceled unless the test sets its result. */
export function createFakeMediaPicker(): MediaPicker {
  return {
    pickFromLibrary: jest.fn(async () => []),
    captureWithCamera: jest.fn(async () => []),
    pickDocuments: jest.fn(async () => []),
    pickSquarePhoto: jest.fn(async () => []),
  };
}

function createFakeFileStore(name: string): FileStore {
  const ids = new Set<string>();
  const getUri = (id: string) => `file:///${name}/${id}`;
  const saveFile = async (_source: unknown, id: string) => {
    ids.add(id);
    return getUri(id);
  };
  return {
    findFile: async (id) => (ids.has(id) ? getUri(id) : null),
    copyFile: saveFile,
    moveFile: saveFile,
    deleteFile: async (id) => void ids.delete(id),
    deleteAllFiles: async () => ids.clear(),
    getSizeBytes: async () => ids.size * FILE_SIZE_BYTES,
  };
}

/** The URL is relative unless the test has launched the whole app. */
function getPath(url: string): string {
  return url.replace(httpClient.defaults.baseURL ?? "", "");
}
