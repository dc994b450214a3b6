import {
  type AudioPlayer,
  createAudioPlayer,
  setIsAudioActiveAsync,
} from "expo-audio";
import { PermissionsAndroid, Platform, Vibration } from "react-native";
import InCallManager from "react-native-incall-manager";

import type { CallAudio } from "../CallAudio";

const VIBRATION_CYCLE_MS = [1000, 1500];
/** InCallManager does not repeat a pattern, so this one outlasts the 45 s that a call rings. */
const VIBRATION_PATTERN_MS = [
  0,
  ...Array.from({ length: 20 }, () => VIBRATION_CYCLE_MS).flat(),
];
const RING_UNTIL_STOPPED = -1;
const ANDROID_12_API_LEVEL = 31;

/**
 * On iOS, expo-audio deactivates the audio session, which silences a call, when it releases the
 * last player that has played with `keepAudioSessionActive`. This player is therefore never released.
 */
function createSound(source: number, { loop }: { loop: boolean }) {
  let player: AudioPlayer | undefined;
  let isStopped = true;

  function getPlayer(): AudioPlayer {
    player ??= createAudioPlayer(source, { keepAudioSessionActive: true });
    return player;
  }

  async function startPlayer() {
    getPlayer().loop = loop;
    // The end of a voice note disables every expo-audio player until audio is enabled again.
    await Promise.all([
      setIsAudioActiveAsync(true),
      getPlayer().seekTo(0, 0, 0),
    ]);
    if (!isStopped) getPlayer().play();
  }

  return {
    play() {
      isStopped = false;
      startPlayer().catch((error: unknown) =>
        console.warn(`Playback failed for source=${source}`, error),
      );
    },
    stop() {
      isStopped = true;
      player?.pause();
    },
    /** Keeps the session active when the player of a paused voice note is released. */
    retainAudioSession() {
      getPlayer().play();
      getPlayer().pause();
    },
  };
}

export function createNativeCallAudio(): CallAudio {
  const ringback = createSound(require("../../../assets/sounds/ringback.mp3"), {
    loop: true,
  });
  const alert = createSound(require("../../../assets/sounds/call-alert.mp3"), {
    loop: false,
  });
  let isSpeakerDefault = false;

  return {
    async requestHeadsetAccess() {
      if (
        Platform.OS === "android" &&
        Platform.Version >= ANDROID_12_API_LEVEL
      ) {
        await PermissionsAndroid.request(
          "android.permission.BLUETOOTH_CONNECT",
        );
      }
    },
    startSession({ isVideo }) {
      isSpeakerDefault = isVideo;
      InCallManager.start({ media: isVideo ? "video" : "audio" });
      if (Platform.OS === "ios") alert.retainAudioSession();
    },
    stopSession: () => InCallManager.stop(),
    setSpeakerOn(isSpeakerOn) {
      const override = isSpeakerOn === isSpeakerDefault ? null : isSpeakerOn;
      // @ts-expect-error The types omit the documented null, which restores headset routing.
      InCallManager.setForceSpeakerphoneOn(override);
      // On iOS, the sensor of a voice call would also turn the screen off while on the speaker.
      if (Platform.OS === "ios") {
        if (isSpeakerOn) InCallManager.stopProximitySensor();
        else InCallManager.startProximitySensor();
      }
    },
    startRingtone: () =>
      InCallManager.startRingtone(
        "_DEFAULT_",
        VIBRATION_PATTERN_MS,
        "default",
        RING_UNTIL_STOPPED,
      ),
    stopRingtone: () => InCallManager.stopRingtone(),
    startRingback() {
      // Only Android has a tone generator.
      if (Platform.OS === "android") InCallManager.startRingback("_DTMF_");
      else ringback.play();
    },
    stopRingback() {
      InCallManager.stopRingback();
      ringback.stop();
    },
    playAlert() {
      alert.play();
      Vibration.vibrate();
    },
  };
}
