import { create } from "zustand";

import type { MediaTrack } from "../services/WebRtc";
import type { ConnectionStatus } from "./call";
import type { ConnectionQuality } from "./engine/connectionStats";

/** What the call engine observes. Records are keyed by the id of a peer or a bridge. */
export interface MediaStoreState {
  connectionStatuses: Record<string, ConnectionStatus>;
  remoteVideoTracks: Record<string, MediaTrack>;
  localVideoTrack: MediaTrack | null;
  speakingIds: string[];
  isUserSpeaking: boolean;
  /** The bridge that has produced sound, which then replaces the local ringback. */
  audibleBridgeId: string | null;
  quality: ConnectionQuality | null;
  /** The camera is off so that a poor connection can carry the audio. */
  isVideoSuspended: boolean;
}

export const useMediaStore = create<MediaStoreState>(() => ({
  connectionStatuses: {},
  remoteVideoTracks: {},
  localVideoTrack: null,
  speakingIds: [],
  isUserSpeaking: false,
  audibleBridgeId: null,
  quality: null,
  isVideoSuspended: false,
}));
