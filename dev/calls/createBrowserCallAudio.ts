import { Asset } from "expo-asset";

import type { CallAudio } from "../../src/services/CallAudio";

/** A browser has one audio route and no system ringtone, so the ringback serves as both sounds. */
export function createBrowserCallAudio(): CallAudio {
  const sound = new Audio(
    Asset.fromModule(require("../../assets/sounds/ringback.mp3")).uri,
  );
  sound.loop = true;

  function startSound() {
    sound.currentTime = 0;
    // The browser refuses to play before the first interaction with the page.
    sound.play().catch(() => undefined);
  }

  return {
    startSession() {},
    stopSession() {},
    setSpeakerOn() {},
    startRingtone: startSound,
    stopRingtone: () => sound.pause(),
    startRingback: startSound,
    stopRingback: () => sound.pause(),
  };
}
