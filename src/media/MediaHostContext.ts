import { type ComponentType, createContext } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import type { AutoDownload } from "./useMediaFile";

export interface MediaHost {
  autoDownload: AutoDownload;
  /** Set while the media is being uploaded, or waits for that. */
  upload: { progress: number; onCancel: () => void } | null;
  /** Lets the host keep its own gestures, such as a message's long-press, on the media's controls. */
  Pressable: ComponentType<
    Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> }
  >;
}

/** What the message or post around a `MediaPreview` or `FileCard` decides for it. */
export const MediaHostContext = createContext<MediaHost>({
  autoDownload: "policy",
  upload: null,
  Pressable,
});
