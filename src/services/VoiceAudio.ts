import type { AudioPlayer, AudioRecorder } from "expo-audio";

export type VoiceRecorder = Pick<
  AudioRecorder,
  "prepareToRecordAsync" | "record" | "stop" | "getStatus" | "uri"
>;

export type VoicePlayer = Pick<
  AudioPlayer,
  "play" | "pause" | "seekTo" | "setPlaybackRate" | "addListener" | "release"
>;

/** Recording and playback of voice notes. */
export interface VoiceAudio {
  /** Replaces the system's audio session, so it must not be called during a call. */
  setSessionMode(mode: "idle" | "playback" | "recording"): Promise<void>;
  /** Returns a recorder that is released when the calling component unmounts. */
  useRecorder: () => VoiceRecorder;
  createPlayer(uri: string): VoicePlayer;
}
