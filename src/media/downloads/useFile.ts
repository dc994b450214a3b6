import { useEffect, useEffectEvent } from "react";

import { showErrorToast } from "../../connection/showErrorToast";
import { useServices } from "../../services/useServices";
import { cancelDownload, downloadFile, loadFileStatus } from "./downloads";
import { type FileSource, getFileId } from "./fileSources";
import { type FileStatus, useFileStatusStore } from "./fileStatusStore";

export interface FileState {
  status: FileStatus["name"] | "loading";
  /** Null until the file is on the device. */
  uri: string | null;
  /** A fraction from 0 to 1 while downloading, otherwise null. */
  progress: number | null;
  startDownload: () => void;
  cancelDownload: () => void;
}

/** Finds a file on the device, and downloads it when `shouldDownload` is set or on request. */
export function useFile(
  source: FileSource,
  shouldDownload: boolean,
): FileState {
  const { files } = useServices();
  const fileId = getFileId(source);
  const status = useFileStatusStore((statuses) => statuses[fileId]);
  const isUnknown = status === undefined;
  const isDownloadDue =
    shouldDownload && status?.name === "absent" && source.type !== "outbox";

  const loadStatus = useEffectEvent(() => void loadFileStatus(files, source));
  // A failure appears as the `failed` status, without a toast.
  const downloadAutomatically = useEffectEvent(
    () => void downloadFile(files, source).catch(() => undefined),
  );

  useEffect(() => {
    if (isUnknown) {
      loadStatus();
    } else if (isDownloadDue) {
      downloadAutomatically();
    }
  }, [fileId, isUnknown, isDownloadDue]);

  return {
    status: isUnknown || isDownloadDue ? "loading" : status.name,
    uri: status?.name === "ready" ? status.uri : null,
    progress: status?.name === "downloading" ? status.progress : null,
    startDownload: () => {
      downloadFile(files, source).catch(showErrorToast);
    },
    cancelDownload: () => cancelDownload(source),
  };
}
