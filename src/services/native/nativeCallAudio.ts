import { Vibration } from "react-native";
import InCallManager from "react-native-incall-manager";

import type { CallAudio } from "../CallAudio";

const VIBRATION_PATTERN_MS = [0, 1000, 1500];
/** InCallManager vibrates only once on iOS; any value but an array disables its vibration. */
const NO_VIBRATION = 0;
const RING_UNTIL_STOPPED = -1;

export const nativeCallAudio: CallAudio = {
  startSession: () => InCallManager.start({ media: "audio" }),
  stopSession: () => InCallManager.stop(),
  setSpeakerOn: (isSpeakerOn) =>
    InCallManager.setForceSpeakerphoneOn(isSpeakerOn),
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
  startRingback: () => InCallManager.startRingback("_DTMF_"),
  stopRingback: () => InCallManager.stopRingback(),
};
