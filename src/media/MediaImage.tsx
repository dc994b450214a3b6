import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { durations } from "../ui/theme/tokens";
import { getContentSource } from "./downloads/fileSources";
import { isServerMedia, type Media } from "./types";

interface MediaImageProps {
  media: Media;
  uri: string | null;
  /** Decodes every pixel, for zooming, and plays an animation even with reduced motion. */
  isFullScreen?: boolean;
}

/** Fills its parent with the image at `uri`, or with the blurred placeholder until there is one. */
export function MediaImage({
  media,
  uri,
  isFullScreen = false,
}: MediaImageProps) {
  const isMotionReduced = useReducedMotion();
  const blurhash = isServerMedia(media) ? media.blurhash : null;

  return (
    <Image
      source={uri}
      placeholder={blurhash ? { blurhash } : null}
      placeholderContentFit="cover"
      recyclingKey={getContentSource(media).key}
      // The file is already on disk, where sign-out and Clear cache can delete it.
      cachePolicy="memory"
      allowDownscaling={!isFullScreen}
      autoplay={isFullScreen || !isMotionReduced}
      transition={durations.fadeMs}
      style={StyleSheet.absoluteFill}
    />
  );
}
