import { subscribeToConnect } from "../api/connectionStore";
import { getSession, useSessionStore } from "../auth/sessionStore";
import type { Services } from "../services/Services";
import { resetDownloadSettings } from "./downloads/downloadSettingsStore";
import {
  resetFailedDownloads,
  resetFileStatuses,
} from "./downloads/fileStatusStore";
import { useMediaViewerStore } from "./viewer/mediaViewerStore";

/** The session task that retries downloads on reconnect, and deletes the account's files on sign-out. */
export function startMedia({ files }: Services): () => void {
  const userId = getSession().user.id;
  const unsubscribe = subscribeToConnect(resetFailedDownloads);

  return () => {
    unsubscribe();
    resetFileStatuses();
    useMediaViewerStore.setState({ media: null });
    if (useSessionStore.getState().session?.user.id !== userId) {
      resetDownloadSettings();
      void files.cache.deleteAllFiles();
      void files.outbox.deleteAllFiles();
    }
  };
}
