import { StyleSheet } from "react-native";
import { type MediaStreamTrack, RTCView } from "react-native-webrtc";

import type { VideoViewProps } from "../WebRtc";
import { getTrackStreamUrl } from "./trackStreams";

const PICTURE_IN_PICTURE_OPTIONS = {
  enabled: true,
  startAutomatically: true,
  stopAutomatically: true,
  preferredSize: { width: 720, height: 960 },
};

export function NativeVideoView({
  track,
  isMirrored,
  isOverlay,
  allowsPictureInPicture,
}: VideoViewProps) {
  return (
    <RTCView
      streamURL={getTrackStreamUrl(track as MediaStreamTrack)}
      mirror={isMirrored}
      objectFit="cover"
      zOrder={isOverlay ? 1 : 0}
      iosPIP={allowsPictureInPicture ? PICTURE_IN_PICTURE_OPTIONS : undefined}
      style={StyleSheet.absoluteFill}
    />
  );
}
