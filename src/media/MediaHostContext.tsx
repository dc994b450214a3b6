import { type ComponentType, createContext } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import type { AutoDownload } from "./useMediaFile";

const PRESSED_STYLE = { opacity: 0.7 };

type MediaPressableProps = Omit<PressableProps, "style"> & {
  style?: StyleProp<ViewStyle>;
};

export interface MediaHost {
  autoDownload: AutoDownload;
  /** Set while the media is being uploaded, or waits for that. */
  upload: { progress: number; onCancel: () => void } | null;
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

export const DEFAULT_MEDIA_HOST: MediaHost = {
  autoDownload: "policy",
  upload: null,
  Pressable: MediaPressable,
};

/** What the message or post around a `MediaPreview` or `FileCard` decides for it. */
export const MediaHostContext = createContext(DEFAULT_MEDIA_HOST);
