import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import {
  MediaStream,
  type MediaStreamTrack,
  RTCView,
} from "react-native-webrtc";

import type { VideoViewProps } from "../WebRtc";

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
  const [streamUrl, setStreamUrl] = useState<string>();

  useEffect(() => {
    const stream = new MediaStream([track as MediaStreamTrack]);
    setStreamUrl(stream.toURL());
    // The argument keeps the track, which belongs to the call.
    return () => stream.release(false);
  }, [track]);

  return (
    <RTCView
      streamURL={streamUrl}
      mirror={isMirrored}
      objectFit="cover"
      zOrder={isOverlay ? 1 : 0}
      iosPIP={allowsPictureInPicture ? PICTURE_IN_PICTURE_OPTIONS : undefined}
      style={StyleSheet.absoluteFill}
    />
  );
}
