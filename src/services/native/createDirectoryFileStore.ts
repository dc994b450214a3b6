import { Directory, File } from "expo-file-system";

import type { FileStore } from "../Files";

/** Gives each file a directory named by its id, so that other apps receive its real name. */
export function createDirectoryFileStore(root: Directory): FileStore {
  function prepareDestination(id: string, fileName: string): File {
    const directory = new Directory(root, id);
    deleteDirectory(directory);
    directory.create({ intermediates: true });
    return new File(directory, fileName.replaceAll("/", "_"));
  }

  return {
    async findFile(id) {
      const directory = new Directory(root, id);
      return directory.exists ? (directory.list()[0]?.uri ?? null) : null;
    },
    async copyFile({ uri, fileName }, id) {
      const destination = prepareDestination(id, fileName);
      await new File(uri).copy(destination);
      return destination.uri;
    },
    async moveFile({ uri, fileName }, id) {
      const destination = prepareDestination(id, fileName);
      await new File(uri).move(destination);
      return destination.uri;
    },
    deleteFile: async (id) => deleteDirectory(new Directory(root, id)),
    deleteAllFiles: async () => deleteDirectory(root),
    getSizeBytes: async () => (root.exists ? (root.size ?? 0) : 0),
  };
}

function deleteDirectory(directory: Directory): void {
  if (directory.exists) {
    directory.delete();
  }
}
