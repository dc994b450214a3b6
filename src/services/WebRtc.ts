/** The subset of the W3C WebRTC API that the call engine uses. */

import type { ComponentType } from "react";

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

interface StatsEntry {
  type: string;
  kind?: string;
  audioLevel?: number;
  fractionLost?: number;
  roundTripTime?: number;
}

export interface StatsReport {
  forEach(callback: (entry: StatsEntry) => void): void;
}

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
  getStats(): Promise<StatsReport>;
  close(): void;
}

export interface PeerConnectionOptions {
  /** The participant or bridge at the other end. */
  endpointId: string;
  configuration: IceConfiguration;
  onIceCandidate: (candidate: IceCandidate) => void;
  onStateChange: (state: PeerConnectionState) => void;
}

export interface CaptureDevice {
  track: MediaTrack;
  close(): void;
}

export type CameraSource = "frontCamera" | "backCamera";
export type CaptureSource = CameraSource | "microphone";

// A mesh encodes the camera once for each peer, which 720p would make too costly.
const VIDEO_FORMAT = { width: 960, height: 540, frameRate: 24 };

export const CAPTURE_CONSTRAINTS = {
  microphone: { audio: true },
  frontCamera: { video: { ...VIDEO_FORMAT, facingMode: "user" } },
  backCamera: { video: { ...VIDEO_FORMAT, facingMode: "environment" } },
} satisfies Record<CaptureSource, object>;

export interface VideoViewProps {
  track: MediaTrack;
  isMirrored?: boolean;
  /** The view lies above another video. */
  isOverlay?: boolean;
  /** On iOS, the view continues in the system's window when the user leaves the app. */
  allowsPictureInPicture?: boolean;
}

export interface WebRtc {
  /** Fills its parent. */
  VideoView: ComponentType<VideoViewProps>;
  openDevice(source: CaptureSource): Promise<CaptureDevice>;
  /** The connection plays the audio that it receives. */
  createPeerConnection(options: PeerConnectionOptions): PeerConnection;
}
