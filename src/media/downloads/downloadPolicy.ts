import type { NetworkType } from "../../services/Network";
import { BYTES_PER_MEGABYTE } from "../formatFileSize";
import type { Media } from "../types";

export const POLICY_NETWORKS = ["wifi", "cellular", "roaming"] as const;
export const MEDIA_CATEGORIES = ["photos", "video", "audio", "files"] as const;

export type PolicyNetwork = (typeof POLICY_NETWORKS)[number];
type MediaCategory = (typeof MEDIA_CATEGORIES)[number];

export type DownloadPolicy = Record<MediaCategory, boolean> & { maxMb: number };

export interface DownloadSettings {
  policies: Record<PolicyNetwork, DownloadPolicy>;
  /** Set by the user, because phones do not report roaming to apps. */
  isRoaming: boolean;
}

export const DEFAULT_DOWNLOAD_SETTINGS: DownloadSettings = {
  policies: {
    wifi: { photos: true, video: true, audio: true, files: true, maxMb: 50 },
    cellular: {
      photos: true,
      video: true,
      audio: true,
      files: false,
      maxMb: 5,
    },
    roaming: {
      photos: false,
      video: false,
      audio: false,
      files: false,
      maxMb: 1,
    },
  },
  isRoaming: false,
};

const CATEGORY_BY_KIND: Record<Media["kind"], MediaCategory> = {
  image: "photos",
  animation: "photos",
  sticker: "photos",
  video: "video",
  voice: "audio",
  file: "files",
};

export function isAutoDownloadAllowed(
  { kind, sizeBytes }: Pick<Media, "kind" | "sizeBytes">,
  { policies, isRoaming }: DownloadSettings,
  networkType: NetworkType,
): boolean {
  return getApplicableNetworks(networkType, isRoaming)
    .map((network) => policies[network])
    .every(
      (policy) =>
        policy[CATEGORY_BY_KIND[kind]] &&
        sizeBytes <= policy.maxMb * BYTES_PER_MEGABYTE,
    );
}

/** On an unidentified network every policy applies, which makes the strictest one decide. */
function getApplicableNetworks(
  networkType: NetworkType,
  isRoaming: boolean,
): readonly PolicyNetwork[] {
  switch (networkType) {
    case "wifi":
      return ["wifi"];
    case "cellular":
      return [isRoaming ? "roaming" : "cellular"];
    default:
      return POLICY_NETWORKS;
  }
}
