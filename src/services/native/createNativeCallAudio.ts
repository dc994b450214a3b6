import { type AudioPlayer, createAudioPlayer } from "expo-audio";
import { PermissionsAndroid, Platform, Vibration } from "react-native";
import InCallManager from "react-native-incall-manager";

import type { CallAudio } from "../CallAudio";

const VIBRATION_PATTERN_MS = [0, 1000, 1500];
/** InCallManager vibrates only once on iOS; any value but an array disables its vibration. */
const NO_VIBRATION = 0;
const RING_UNTIL_STOPPED = -1;
const ANDROID_12_API_LEVEL = 31;

function playSound(source: number, { loop }: { loop: boolean }): AudioPlayer {
  // By default, a player that stops would deactivate the call's audio session.
  const player = createAudioPlayer(source, { keepAudioSessionActive: true });
  player.loop = loop;
  player.play();
  return player;
}

export function createNativeCallAudio(): CallAudio {
  let isSpeakerDefault = false;
  let ringbackPlayer: AudioPlayer | undefined;
  let alertPlayer: AudioPlayer | undefined;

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
        ringbackPlayer = playSound(
          require("../../../assets/sounds/ringback.mp3"),
          { loop: true },
        );
      }
    },
    stopRingback() {
      InCallManager.stopRingback();
      ringbackPlayer?.pause();
      ringbackPlayer?.remove();
      ringbackPlayer = undefined;
    },
    playAlert() {
      alertPlayer?.remove();
      alertPlayer = playSound(
        require("../../../assets/sounds/call-alert.mp3"),
        { loop: false },
      );
      Vibration.vibrate();
    },
  };
}
