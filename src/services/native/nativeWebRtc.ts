import { mediaDevices, RTCPeerConnection } from "react-native-webrtc";

import type { WebRtc } from "../WebRtc";

export const nativeWebRtc: WebRtc = {
  async openMicrophone() {
    const stream = await mediaDevices.getUserMedia({ audio: true });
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
