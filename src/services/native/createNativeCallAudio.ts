import { createAudioPlayer, setIsAudioActiveAsync } from "expo-audio";
import { PermissionsAndroid, Platform, Vibration } from "react-native";
import InCallManager from "react-native-incall-manager";

import type { CallAudio } from "../CallAudio";

const VIBRATION_PATTERN_MS = [0, 1000, 1500];
/** InCallManager vibrates only once on iOS; any value but an array disables its vibration. */
const NO_VIBRATION = 0;
const RING_UNTIL_STOPPED = -1;
const ANDROID_12_API_LEVEL = 31;

/** Returns a function that stops the sound. */
function playSound(source: number, { loop }: { loop: boolean }): () => void {
  // By default, a player that stops would deactivate the call's audio session.
  const player = createAudioPlayer(source, { keepAudioSessionActive: true });
  player.loop = loop;
  let isStopped = false;
  // The end of a voice note disables every expo-audio player until audio is enabled again.
  setIsAudioActiveAsync(true)
    .then(() => (isStopped ? undefined : player.play()))
    .catch((error: unknown) => console.warn("A call sound failed", error));
  return () => {
    isStopped = true;
    player.pause();
    player.remove();
  };
}

export function createNativeCallAudio(): CallAudio {
  let isSpeakerDefault = false;
  let stopRingbackSound: (() => void) | undefined;
  let stopAlertSound: (() => void) | undefined;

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
    },
    stopSession: () => InCallManager.stop(),
    setSpeakerOn(isSpeakerOn) {
      const override = isSpeakerOn === isSpeakerDefault ? null : isSpeakerOn;
      // @ts-expect-error The types omit the documented null, which restores headset routing.
      InCallManager.setForceSpeakerphoneOn(override);
    },
    startRingtone() {
      InCallManager.startRingtone(
        "_DEFAULT_",
        NO_VIBRATION,
        "default",
        RING_UNTIL_STOPPED,
      );
      Vibration.vibrate(VIBRATION_PATTERN_MS, true);
    },
    stopRingtone() {
      InCallManager.stopRingtone();
      Vibration.cancel();
    },
    startRingback() {
      // Only Android has a tone generator.
      if (Platform.OS === "android") {
        InCallManager.startRingback("_DTMF_");
      } else {
        stopRingbackSound = playSound(
          require("../../../assets/sounds/ringback.mp3"),
          { loop: true },
        );
      }
    },
    stopRingback() {
      InCallManager.stopRingback();
      stopRingbackSound?.();
      stopRingbackSound = undefined;
    },
    playAlert() {
      stopAlertSound?.();
      stopAlertSound = playSound(
        require("../../../assets/sounds/call-alert.mp3"),
        { loop: false },
      );
      Vibration.vibrate();
    },
  };
}
