import type { VideoPlayer as NativePlayer } from "expo-video";
import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { fitContainer } from "react-native-zoom-toolkit";

import { getAspectRatio } from "../getAspectRatio";
import { MediaImage } from "../MediaImage";
import { MediaThumbnail } from "../MediaThumbnail";
import type { Media } from "../types";
import { useMediaFile } from "../useMediaFile";
import { VideoPlayer } from "./VideoPlayer";

interface ViewerPageProps {
  media: Media;
  isCurrent: boolean;
  onPlayerChange: (player: NativePlayer | null) => void;
}

/** Shows what the device has of `media`. Only `ViewerControls` downloads, so neighboring pages use no data. */
export function ViewerPage({
  media,
  isCurrent,
  onPlayerChange,
}: ViewerPageProps) {
  const size = fitContainer(getAspectRatio(media), useSafeAreaFrame());
  const { uri } = useMediaFile(media, "never");
  const isVideo = media.kind === "video";

  return (
    <View style={[size, styles.page]}>
      <MediaThumbnail media={media} shouldDownload={isVideo && uri !== null} />
      {uri !== null && !isVideo && (
        <MediaImage media={media} uri={uri} isFullScreen />
      )}
      {uri !== null && isVideo && isCurrent && (
        <VideoPlayer key={uri} uri={uri} onPlayerChange={onPlayerChange} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ page: { pointerEvents: "box-only" } });
