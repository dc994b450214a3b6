import { Mutex } from "async-mutex";

import type {
  IceCandidate,
  IceConfiguration,
  MediaTrack,
  PeerConnection,
  PeerConnectionState,
  SessionDescription,
  WebRtc,
} from "../../services/WebRtc";
import type { ConnectionStatus, Signal } from "../call";

/** ICE often recovers from `disconnected` by itself within this time. */
export const ICE_RESTART_DELAY_MS = 2_000;
export const NEGOTIATION_TIMEOUT_MS = 8_000;

interface PeerSessionOptions {
  webRtc: WebRtc;
  peerId: string;
  /** Only one side of a pair creates offers, so that two offers never collide. */
  isOfferer: boolean;
  configuration: IceConfiguration;
  sendSignal: (signal: Signal) => void;
  onStatusChange: (status: ConnectionStatus) => void;
}

export interface PeerMediaSettings {
  audioTrack: MediaTrack | null;
  isHeld: boolean;
}

/** The session id of the origin line is constant for the life of a peer connection. */
function parseSessionId(sdp: string): string | undefined {
  return /^o=\S+ (\S+)/m.exec(sdp)?.[1];
}

/** The media connection to one peer. It renegotiates until it is connected. */
export class PeerSession {
  private readonly mutex = new Mutex();
  private connection: PeerConnection;
  private configuration: IceConfiguration;
  private media: PeerMediaSettings = { audioTrack: null, isHeld: false };
  private remoteSessionId: string | undefined;
  private pendingCandidates: IceCandidate[] = [];
  private negotiationTimer: ReturnType<typeof setTimeout> | undefined;
  private hasConnected = false;
  private isClosed = false;

  constructor(private readonly options: PeerSessionOptions) {
    this.configuration = options.configuration;
    this.connection = this.createConnection();
    this.scheduleNegotiation(NEGOTIATION_TIMEOUT_MS);
    if (options.isOfferer) this.enqueue(() => this.sendOffer());
  }

  /** Relay credentials expire, so the next ICE restart uses `configuration`. */
  setConfiguration(configuration: IceConfiguration): void {
    this.configuration = configuration;
  }

  setMedia(media: PeerMediaSettings): void {
    this.media = media;
    this.enqueue(() => this.applyMedia());
  }

  handleSignal(signal: Signal): void {
    this.enqueue(async () => {
      switch (signal.type) {
        case "offer":
          return this.handleOffer(signal.sdp);
        case "answer":
          return this.handleAnswer(signal.sdp);
        case "candidate":
          return this.handleCandidate(signal);
        case "restart":
          return this.options.isOfferer ? this.sendOffer() : undefined;
      }
    });
  }

  restartIce(): void {
    if (this.options.isOfferer) this.enqueue(() => this.sendOffer());
    else this.options.sendSignal({ type: "restart" });
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.negotiationTimer);
    this.connection.close();
  }

  private createConnection(): PeerConnection {
    const { webRtc, peerId, isOfferer, sendSignal } = this.options;
    const connection = webRtc.createPeerConnection({
      peerId,
      configuration: this.configuration,
      onIceCandidate: ({ candidate, sdpMid = null, sdpMLineIndex = null }) =>
        sendSignal({ type: "candidate", candidate, sdpMid, sdpMLineIndex }),
      onStateChange: (state) => this.handleStateChange(state),
    });
    if (isOfferer)
      connection.addTransceiver("audio", { direction: "sendrecv" });
    return connection;
  }

  /** A new remote session id means that the peer's app restarted and lost its connection. */
  private hasPeerRestarted(sdp: string): boolean {
    return (
      this.remoteSessionId !== undefined &&
      this.remoteSessionId !== parseSessionId(sdp)
    );
  }

  private replaceConnection(): void {
    this.connection.close();
    this.remoteSessionId = undefined;
    this.connection = this.createConnection();
    this.handleStateChange("connecting");
  }

  private async sendOffer(): Promise<void> {
    this.connection.setConfiguration(this.configuration);
    const { sdp = "" } = await this.connection.createOffer({
      iceRestart: true,
    });
    await this.sendDescription({ type: "offer", sdp });
  }

  private async handleOffer(sdp: string): Promise<void> {
    if (this.hasPeerRestarted(sdp)) this.replaceConnection();
    this.connection.setConfiguration(this.configuration);
    await this.setRemoteDescription({ type: "offer", sdp });
    for (const transceiver of this.connection.getTransceivers()) {
      transceiver.direction = "sendrecv";
    }
    const answer = await this.connection.createAnswer();
    await this.sendDescription({ type: "answer", sdp: answer.sdp ?? "" });
  }

  private async handleAnswer(sdp: string): Promise<void> {
    if (this.connection.signalingState !== "have-local-offer") return;
    if (this.hasPeerRestarted(sdp)) {
      this.replaceConnection();
      await this.sendOffer();
    } else {
      await this.setRemoteDescription({ type: "answer", sdp });
    }
  }

  private async handleCandidate(candidate: IceCandidate): Promise<void> {
    if (this.remoteSessionId === undefined)
      this.pendingCandidates.push(candidate);
    else await this.connection.addIceCandidate(candidate);
  }

  private async sendDescription(
    description: SessionDescription,
  ): Promise<void> {
    // Sending first puts the description ahead of the candidates that it generates.
    this.options.sendSignal(description);
    await this.connection.setLocalDescription(description);
    await this.applyMedia();
  }

  private async setRemoteDescription(
    description: SessionDescription,
  ): Promise<void> {
    await this.connection.setRemoteDescription(description);
    this.remoteSessionId = parseSessionId(description.sdp);
    for (const candidate of this.pendingCandidates.splice(0)) {
      this.enqueue(() => this.connection.addIceCandidate(candidate));
    }
  }

  private async applyMedia(): Promise<void> {
    const { audioTrack, isHeld } = this.media;
    for (const { sender, receiver } of this.connection.getTransceivers()) {
      const track = isHeld ? null : audioTrack;
      if (receiver.track) receiver.track.enabled = !isHeld;
      if (sender.track !== track) await sender.replaceTrack(track);
    }
  }

  private handleStateChange(state: PeerConnectionState): void {
    if (this.isClosed || state === "closed") return;
    if (state === "connected") {
      this.hasConnected = true;
      clearTimeout(this.negotiationTimer);
      this.options.onStatusChange("connected");
      return;
    }
    this.options.onStatusChange(
      this.hasConnected ? "reconnecting" : "connecting",
    );
    const isInterrupted = state === "disconnected" || state === "failed";
    this.scheduleNegotiation(
      isInterrupted ? ICE_RESTART_DELAY_MS : NEGOTIATION_TIMEOUT_MS,
    );
  }

  private scheduleNegotiation(delayMs: number): void {
    clearTimeout(this.negotiationTimer);
    this.negotiationTimer = setTimeout(() => {
      this.scheduleNegotiation(NEGOTIATION_TIMEOUT_MS);
      this.restartIce();
    }, delayMs);
  }

  /** A failed operation is only logged, because the negotiation timer starts again. */
  private enqueue(operation: () => Promise<void>): void {
    this.mutex
      .runExclusive(() => (this.isClosed ? undefined : operation()))
      .catch((error: unknown) => {
        if (this.isClosed) return;
        console.warn(
          `WebRTC operation failed for peerId=${this.options.peerId}`,
          error,
        );
      });
  }
}
