import { router } from "expo-router";
import { Keyboard } from "react-native";
import { create } from "zustand";

import type { MediaItem } from "../MediaItem";
import type { AutoDownload } from "../useMediaFile";

/** Only `id` and `media` are required, because a post's media has no message. */
export type ViewerItem = Pick<MediaItem, "id" | "media"> & Partial<MediaItem>;

export interface ViewerRequest {
  /** Newest first, so that loading older items changes no index. */
  items: ViewerItem[];
  initialItemId: string;
  /** Applies to every item but the initial one, which always downloads. */
  autoDownload?: AutoDownload;
  /** The conversation whose older media follows `items`. */
  conversationId?: string;
  /** Puts older items towards the start edge, as on a timeline, instead of following the order of `items`. */
  isChronological?: boolean;
}

/** The media is passed here instead of in the route, so that no link can start a download. */
export const useMediaViewerStore = create<{ request: ViewerRequest | null }>(
  () => ({
    request: null,
  }),
);

export function openMediaViewer(request: ViewerRequest): void {
  Keyboard.dismiss();
  useMediaViewerStore.setState({ request });
  router.navigate("/media-viewer");
}

export function closeMediaViewer(): void {
  router.back();
}
