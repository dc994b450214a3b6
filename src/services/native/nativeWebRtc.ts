import { mediaDevices, RTCPeerConnection } from "react-native-webrtc";

import { CAPTURE_CONSTRAINTS, type WebRtc } from "../WebRtc";
import { NativeVideoView } from "./NativeVideoView";

export const nativeWebRtc: WebRtc = {
  VideoView: NativeVideoView,

  async openDevice(source) {
    const stream = await mediaDevices.getUserMedia(CAPTURE_CONSTRAINTS[source]);
    const [track] = stream.getTracks();
    if (!track) throw new Error("getUserMedia returned no track");
    return { track, close: () => stream.release() };
  },

  createPeerConnection({ configuration, onIceCandidate, onStateChange }) {
    const connection = new RTCPeerConnection(configuration);
    connection.addEventListener("icecandidate", ({ candidate }) => {
      if (candidate) onIceCandidate(candidate);
    });
    connection.addEventListener("connectionstatechange", () =>
      onStateChange(connection.connectionState),
    );
    return connection;
  },
};
