import { create } from "zustand";

/** `canceled` and `failed` differ from `absent` in that no download starts automatically. */
export type FileStatus =
  | { name: "absent" | "canceled" | "failed" }
  | { name: "downloading"; progress: number; abortController: AbortController }
  | { name: "ready"; uri: string };

/** By file id. A file has no entry until its store has been checked. */
export const useFileStatusStore = create<Record<string, FileStatus>>(
  () => ({}),
);

export function getFileStatus(fileId: string): FileStatus | undefined {
  return useFileStatusStore.getState()[fileId];
}

export function setFileStatus(fileId: string, status: FileStatus): void {
  useFileStatusStore.setState({ [fileId]: status });
}

export function setFileUri(fileId: string, uri: string | null): void {
  setFileStatus(fileId, uri ? { name: "ready", uri } : { name: "absent" });
}

/** Resolves once the file is not downloading: with its URI, or with null if it is not on the device. */
export async function waitForDownload(fileId: string): Promise<string | null> {
  while (getFileStatus(fileId)?.name === "downloading") {
    await waitForStatusChange();
  }
  const status = getFileStatus(fileId);
  return status?.name === "ready" ? status.uri : null;
}

function waitForStatusChange(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = useFileStatusStore.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

export function resetFailedDownloads(): void {
  for (const [fileId, status] of Object.entries(
    useFileStatusStore.getState(),
  )) {
    if (status.name === "failed") {
      setFileUri(fileId, null);
    }
  }
}

/** Aborts every download, and makes each file on screen check its store again. */
export function resetFileStatuses(): void {
  for (const status of Object.values(useFileStatusStore.getState())) {
    if (status.name === "downloading") {
      status.abortController.abort();
    }
  }
  useFileStatusStore.setState({}, true);
}
