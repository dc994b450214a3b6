import type {
  MediaTrack,
  PeerConnection,
  PeerConnectionOptions,
  RtpTransceiver,
  SessionDescription,
  StatsReport,
} from "../../src/services/WebRtc";

const SDP = "v=0\r\no=- 1 1 IN IP4 0.0.0.0\r\n";

class FakeSender {
  track: MediaTrack | null = null;

  async replaceTrack(track: MediaTrack | null): Promise<void> {
    this.track = track;
  }
}

/** A connection that carries no media and connects without any reply from the peer. */
export class FakePeerConnection implements PeerConnection {
  signalingState = "stable";
  private readonly transceivers: RtpTransceiver[] = [];

  constructor(readonly options: PeerConnectionOptions) {
    void Promise.resolve().then(() => options.onStateChange("connected"));
  }

  addTransceiver(kind: string): RtpTransceiver {
    const transceiver = {
      direction: "sendrecv",
      sender: new FakeSender(),
      receiver: { track: { kind, enabled: true } },
    };
    this.transceivers.push(transceiver);
    return transceiver;
  }

  getTransceivers(): RtpTransceiver[] {
    return this.transceivers;
  }

  async createOffer() {
    return { sdp: SDP };
  }

  async createAnswer() {
    return { sdp: SDP };
  }

  async setLocalDescription({ type }: SessionDescription): Promise<void> {
    this.signalingState = type === "offer" ? "have-local-offer" : "stable";
  }

  async setRemoteDescription({ type }: SessionDescription): Promise<void> {
    this.signalingState = type === "offer" ? "have-remote-offer" : "stable";
    if (this.transceivers.length === 0) this.addTransceiver("audio");
  }

  async getStats(): Promise<StatsReport> {
    return [];
  }

  setConfiguration(): void {}

  async addIceCandidate(): Promise<void> {}

  close(): void {
    this.signalingState = "closed";
  }
}
