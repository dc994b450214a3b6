import { type ComponentType, createContext } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { getContentSource } from "./downloads/fileSources";
import type { Media } from "./types";
import type { AutoDownload } from "./useMediaFile";
import { openMediaViewer } from "./viewer/mediaViewerStore";

const PRESSED_STYLE = { opacity: 0.7 };

type MediaPressableProps = Omit<PressableProps, "style"> & {
  style?: StyleProp<ViewStyle>;
};

export interface MediaHost {
  autoDownload: AutoDownload;
  /** Set while the media is being uploaded, or waits for that. */
  upload: { progress: number; onCancel: () => void } | null;
  openViewer: (media: Media) => void;
  /** Lets the host keep its own gestures, such as a message's long-press, on the media's controls. */
  Pressable: ComponentType<MediaPressableProps>;
}

function MediaPressable({ style, ...pressableProps }: MediaPressableProps) {
  return (
    <Pressable
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
      {...pressableProps}
    />
  );
}

function openSingleMedia(media: Media): void {
  const { key: id } = getContentSource(media);
  openMediaViewer({ items: [{ id, media }], initialItemId: id });
}

export const DEFAULT_MEDIA_HOST: MediaHost = {
  autoDownload: "policy",
  upload: null,
  openViewer: openSingleMedia,
  Pressable: MediaPressable,
};

/** What the message or post around a `MediaPreview` or `FileCard` decides for it. */
export const MediaHostContext = createContext(DEFAULT_MEDIA_HOST);
