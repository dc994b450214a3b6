/** The subset of the W3C WebRTC API that the call engine uses. */

export interface MediaTrack {
  readonly kind: string;
  enabled: boolean;
}

export interface RtpTransceiver {
  direction: string;
  readonly sender: {
    readonly track: MediaTrack | null;
    replaceTrack(track: MediaTrack | null): Promise<void>;
  };
  readonly receiver: { readonly track: MediaTrack | null };
}

export interface SessionDescription {
  type: "offer" | "answer";
  sdp: string;
}

export interface IceCandidate {
  candidate: string;
  sdpMid?: string | null;
  sdpMLineIndex?: number | null;
}

export interface IceConfiguration {
  iceServers: { urls: string[]; username: string; credential: string }[];
  iceTransportPolicy: "all" | "relay";
}

export type PeerConnectionState =
  "new" | "connecting" | "connected" | "disconnected" | "failed" | "closed";

export interface PeerConnection {
  readonly signalingState: string;
  setConfiguration(configuration: IceConfiguration): void;
  addTransceiver(
    kind: "audio" | "video",
    options: { direction: "sendrecv" },
  ): RtpTransceiver;
  getTransceivers(): RtpTransceiver[];
  createOffer(options: { iceRestart: boolean }): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  close(): void;
}

export interface PeerConnectionOptions {
  /** The participant at the other end. */
  peerId: string;
  configuration: IceConfiguration;
  onIceCandidate: (candidate: IceCandidate) => void;
  onStateChange: (state: PeerConnectionState) => void;
}

export interface CaptureDevice {
  track: MediaTrack;
  close(): void;
}

export interface WebRtc {
  openMicrophone(): Promise<CaptureDevice>;
  /** The connection plays the audio that it receives. */
  createPeerConnection(options: PeerConnectionOptions): PeerConnection;
}
