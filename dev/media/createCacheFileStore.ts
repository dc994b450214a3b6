import type { FileStore } from "../../src/services/Files";

/** Keeps files in the browser's Cache Storage, so that they survive a reload. */
export function createCacheFileStore(cacheName: string): FileStore {
  const saveFile: FileStore["copyFile"] = async ({ uri }, id) => {
    const cache = await caches.open(cacheName);
    await cache.put(`/${id}`, new Response(await readBlob(uri)));
    return uri;
  };

  return {
    async findFile(id) {
      const response = await caches.match(`/${id}`, { cacheName });
      return response ? URL.createObjectURL(await response.blob()) : null;
    },
    copyFile: saveFile,
    moveFile: saveFile,
    async deleteFile(id) {
      const cache = await caches.open(cacheName);
      await cache.delete(`/${id}`);
    },
    async deleteAllFiles() {
      await caches.delete(cacheName);
    },
    async getSizeBytes() {
      const cache = await caches.open(cacheName);
      const responses = await cache.matchAll();
      const blobs = await Promise.all(
        responses.map((response) => response.blob()),
      );
      return blobs.reduce((sizeBytes, blob) => sizeBytes + blob.size, 0);
    },
  };
}

export async function readBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}
