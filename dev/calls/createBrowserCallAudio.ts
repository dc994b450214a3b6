import { Asset } from "expo-asset";

import type { CallAudio } from "../../src/services/CallAudio";

function createSound(assetModule: number): HTMLAudioElement {
  return new Audio(Asset.fromModule(assetModule).uri);
}

function playSound(sound: HTMLAudioElement): void {
  sound.currentTime = 0;
  // The browser refuses to play before the first interaction with the page.
  sound.play().catch(() => undefined);
}

/** A browser has one audio route and no system ringtone, so the ringback serves as both sounds. */
export function createBrowserCallAudio(): CallAudio {
  const alert = createSound(require("../../assets/sounds/call-alert.mp3"));
  const ringback = createSound(require("../../assets/sounds/ringback.mp3"));
  ringback.loop = true;

  return {
    async requestHeadsetAccess() {},
    startSession() {},
    stopSession() {},
    setSpeakerOn() {},
    startRingtone: () => playSound(ringback),
    stopRingtone: () => ringback.pause(),
    startRingback: () => playSound(ringback),
    stopRingback: () => ringback.pause(),
    playAlert: () => playSound(alert),
  };
}
