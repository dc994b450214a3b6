import { subscribeToConnect } from "../api/connectionStore";
import { getSession, hasSignedOut } from "../auth/sessionStore";
import { subscribeToMediaDeletion } from "../messages/data/mediaDeletion";
import { combineCleanups } from "../services/combineCleanups";
import type { Services } from "../services/Services";
import { deleteCachedMedia } from "./downloads/downloads";
import { resetDownloadSettings } from "./downloads/downloadSettingsStore";
import {
  resetFailedDownloads,
  resetFileStatuses,
} from "./downloads/fileStatusStore";
import { resetSharedMedia } from "./shared/useSharedMedia";
import { useMediaViewerStore } from "./viewer/mediaViewerStore";

/** The session task that retries downloads on reconnect, and deletes files with their message or account. */
export function startMedia({ files }: Services): () => void {
  const userId = getSession().user.id;
  const unsubscribe = combineCleanups([
    subscribeToConnect(resetFailedDownloads),
    subscribeToMediaDeletion((mediaKey) => {
      void deleteCachedMedia(files, mediaKey);
      resetSharedMedia();
    }),
  ]);

  return () => {
    unsubscribe();
    resetFileStatuses();
    useMediaViewerStore.setState({ request: null });
    if (hasSignedOut(userId)) {
      resetDownloadSettings();
      void files.cache.deleteAllFiles();
      void files.outbox.deleteAllFiles();
    }
  };
}
