import { mediaDevices, RTCPeerConnection } from "react-native-webrtc";

import { CAPTURE_CONSTRAINTS, type WebRtc } from "../WebRtc";
import { NativeVideoView } from "./NativeVideoView";
import { releaseTrackStream } from "./trackStreams";

class NativePeerConnection extends RTCPeerConnection {
  override close(): void {
    for (const { track } of this.getReceivers()) {
      if (track) releaseTrackStream(track);
    }
    super.close();
  }
}

export const nativeWebRtc: WebRtc = {
  VideoView: NativeVideoView,

  async openDevice(source) {
    const stream = await mediaDevices.getUserMedia(CAPTURE_CONSTRAINTS[source]);
    const [track] = stream.getTracks();
    if (!track)
      throw new Error(`getUserMedia returned no track for source=${source}`);
    return {
      track,
      close() {
        releaseTrackStream(track);
        stream.release();
      },
    };
  },

  createPeerConnection({ configuration, onIceCandidate, onStateChange }) {
    const connection = new NativePeerConnection(configuration);
    connection.addEventListener("icecandidate", ({ candidate }) => {
      if (candidate) onIceCandidate(candidate);
    });
    connection.addEventListener("connectionstatechange", () =>
      onStateChange(connection.connectionState),
    );
    return connection;
  },
};
