import { useIsAutoDownloadAllowed } from "./downloads/downloadSettingsStore";
import { getContentSource } from "./downloads/fileSources";
import { type FileState, useFile } from "./downloads/useFile";
import type { Media } from "./types";

/** `policy` follows the user's auto-download settings for the current network. */
export type AutoDownload = "policy" | "always" | "never";

export function useMediaFile(
  media: Media,
  autoDownload: AutoDownload = "policy",
): FileState {
  const isAllowedByPolicy = useIsAutoDownloadAllowed(media);
  const shouldDownload =
    autoDownload === "always" ||
    (autoDownload === "policy" && isAllowedByPolicy);
  return useFile(getContentSource(media), shouldDownload);
}
