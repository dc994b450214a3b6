export interface CallAudio {
  /** Takes audio focus, routes sound to the earpiece and enables the proximity sensor. */
  startSession(): void;
  stopSession(): void;
  setSpeakerOn(isSpeakerOn: boolean): void;
  /** Rings and vibrates until `stopRingtone`. */
  startRingtone(): void;
  stopRingtone(): void;
  startRingback(): void;
  stopRingback(): void;
}
