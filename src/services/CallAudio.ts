export interface CallAudio {
  /** Asks for access to Bluetooth headsets where that needs a permission. Calls work without it. */
  requestHeadsetAccess(): Promise<void>;
  /**
   * Takes audio focus and keeps the screen awake. Sound goes to a headset if there is one;
   * otherwise to the speaker for video, or to the earpiece with the proximity sensor on.
   */
  startSession(options: { isVideo: boolean }): void;
  stopSession(): void;
  setSpeakerOn(isSpeakerOn: boolean): void;
  /** Rings and vibrates until `stopRingtone`. */
  startRingtone(): void;
  stopRingtone(): void;
  startRingback(): void;
  stopRingback(): void;
  /** Beeps and vibrates once, for a user who has the phone at their ear. */
  playAlert(): void;
}
