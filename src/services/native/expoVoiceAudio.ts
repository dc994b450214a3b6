import {
  createAudioPlayer,
  type RecordingOptions,
  RecordingPresets,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  useAudioRecorder,
} from "expo-audio";

import type { VoiceAudio } from "../VoiceAudio";

const STATUS_INTERVAL_MS = 100;

const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

export const expoVoiceAudio: VoiceAudio = {
  async setSessionMode(mode) {
    await setAudioModeAsync({
      allowsRecording: mode === "recording",
      playsInSilentMode: true,
      interruptionMode: "doNotMix",
    });
    // Deactivation lets other apps resume their audio.
    await setIsAudioActiveAsync(mode !== "idle");
  },

  useRecorder: () => useAudioRecorder(RECORDING_OPTIONS),

  // Without keepAudioSessionActive, pausing for a call would deactivate the call's session.
  createPlayer: (uri) =>
    createAudioPlayer(uri, {
      updateInterval: STATUS_INTERVAL_MS,
      keepAudioSessionActive: true,
    }),
};
