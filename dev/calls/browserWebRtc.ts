import { CAPTURE_CONSTRAINTS, type WebRtc } from "../../src/services/WebRtc";
import { BrowserVideoView } from "./BrowserVideoView";

/** A browser plays a remote track only through a media element. */
class AudiblePeerConnection extends RTCPeerConnection {
  private readonly audioElement = document.body.appendChild(new Audio());

  constructor(configuration: RTCConfiguration) {
    super(configuration);
    this.audioElement.autoplay = true;
    this.addEventListener("track", ({ track }) => {
      if (track.kind === "audio")
        this.audioElement.srcObject = new MediaStream([track]);
    });
  }

  override close(): void {
    super.close();
    this.audioElement.remove();
  }
}

export const browserWebRtc: WebRtc = {
  VideoView: BrowserVideoView,

  async openDevice(source) {
    const stream = await navigator.mediaDevices.getUserMedia(
      CAPTURE_CONSTRAINTS[source],
    );
    const [track] = stream.getTracks();
    if (!track) throw new Error("getUserMedia returned no track");
    return { track, close: () => track.stop() };
  },

  createPeerConnection({ configuration, onIceCandidate, onStateChange }) {
    const connection = new AudiblePeerConnection(configuration);
    connection.addEventListener("icecandidate", ({ candidate }) => {
      if (candidate) onIceCandidate(candidate);
    });
    connection.addEventListener("connectionstatechange", () =>
      onStateChange(connection.connectionState),
    );
    return connection;
  },
};
