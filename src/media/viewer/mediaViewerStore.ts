import { router } from "expo-router";
import { Keyboard } from "react-native";
import { create } from "zustand";

import type { Media } from "../types";

/** The media is passed here instead of in the route, so that no link can start a download. */
export const useMediaViewerStore = create<{ media: Media | null }>(() => ({
  media: null,
}));

export function openMediaViewer(media: Media): void {
  Keyboard.dismiss();
  useMediaViewerStore.setState({ media });
  router.navigate("/media-viewer");
}
