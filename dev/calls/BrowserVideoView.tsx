import { useCallback } from "react";

import type { VideoViewProps } from "../../src/services/WebRtc";

export function BrowserVideoView({ track, isMirrored }: VideoViewProps) {
  const attachTrack = useCallback(
    (element: HTMLVideoElement | null) => {
      if (element && track instanceof MediaStreamTrack)
        element.srcObject = new MediaStream([track]);
    },
    [track],
  );
  return (
    <video
      ref={attachTrack}
      autoPlay
      muted
      playsInline
      style={{
        position: "absolute",
        inset: 0,
        width: "100%",
        height: "100%",
        objectFit: "cover",
        transform: isMirrored ? "scaleX(-1)" : undefined,
      }}
    />
  );
}
