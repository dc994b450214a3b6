import { Mutex } from "async-mutex";
import { shallow } from "zustand/shallow";

import type {
  IceCandidate,
  IceConfiguration,
  MediaTrack,
  PeerConnection,
  PeerConnectionState,
  SessionDescription,
  StatsReport,
  WebRtc,
} from "../../services/WebRtc";
import type { ConnectionStatus, Signal } from "../call";
import type { Endpoint } from "./listEndpoints";

/** ICE often recovers from `disconnected` by itself within this time. */
export const ICE_RESTART_DELAY_MS = 2_000;
export const NEGOTIATION_TIMEOUT_MS = 8_000;

interface PeerSessionOptions {
  webRtc: WebRtc;
  endpoint: Endpoint;
  configuration: IceConfiguration;
  sendSignal: (signal: Signal) => void;
  onStatusChange: (status: ConnectionStatus) => void;
  onVideoTrack: (track: MediaTrack) => void;
}

interface PeerMediaSettings {
  audioTrack: MediaTrack | null;
  videoTrack: MediaTrack | null;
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
  private media: PeerMediaSettings = {
    audioTrack: null,
    videoTrack: null,
    isHeld: false,
  };
  private remoteSessionId: string | undefined;
  private pendingCandidates: IceCandidate[] = [];
  private negotiationTimer: ReturnType<typeof setTimeout> | undefined;
  private hasConnected = false;
  private isClosed = false;

  constructor(private readonly options: PeerSessionOptions) {
    this.configuration = options.configuration;
    this.connection = this.createConnection();
    this.scheduleNegotiation(NEGOTIATION_TIMEOUT_MS);
    if (options.endpoint.isOfferer) this.enqueue(() => this.sendOffer());
  }

  /** Relay credentials expire, so the next ICE restart uses `configuration`. */
  setConfiguration(configuration: IceConfiguration): void {
    this.configuration = configuration;
  }

  setMedia(media: PeerMediaSettings): void {
    if (shallow(media, this.media)) return;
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
          return this.options.endpoint.isOfferer ? this.sendOffer() : undefined;
      }
    });
  }

  restartIce(): void {
    if (this.options.endpoint.isOfferer) this.enqueue(() => this.sendOffer());
    else this.options.sendSignal({ type: "restart" });
  }

  getStats(): Promise<StatsReport> {
    return this.connection.getStats();
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.negotiationTimer);
    this.connection.close();
  }

  private createConnection(): PeerConnection {
    const { webRtc, endpoint, sendSignal } = this.options;
    const connection = webRtc.createPeerConnection({
      endpointId: endpoint.id,
      configuration: this.configuration,
      onIceCandidate: ({ candidate, sdpMid = null, sdpMLineIndex = null }) =>
        sendSignal({ type: "candidate", candidate, sdpMid, sdpMLineIndex }),
      onStateChange: (state) => this.handleStateChange(state),
    });
    if (endpoint.isOfferer) {
      connection.addTransceiver("audio", { direction: "sendrecv" });
      // Negotiated from the start, so that turning a camera on needs no new offer.
      if (endpoint.hasVideo)
        connection.addTransceiver("video", { direction: "sendrecv" });
    }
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
    for (const { receiver } of this.connection.getTransceivers()) {
      if (receiver.track?.kind === "video")
        this.options.onVideoTrack(receiver.track);
    }
    for (const candidate of this.pendingCandidates.splice(0)) {
      this.enqueue(() => this.connection.addIceCandidate(candidate));
    }
  }

  private async applyMedia(): Promise<void> {
    for (const { sender, receiver } of this.connection.getTransceivers()) {
      const { audioTrack, videoTrack, isHeld } = this.media;
      const localTrack =
        receiver.track?.kind === "video" ? videoTrack : audioTrack;
      const track = isHeld ? null : localTrack;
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
          `WebRTC operation failed for endpointId=${this.options.endpoint.id}`,
          error,
        );
      });
  }
}
