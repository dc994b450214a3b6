/** What a call needs from the system while the user is in another app. */
export interface BackgroundCall {
  /** Whether the camera keeps working in the background. */
  canUseCamera: boolean;
  /** Starts Android's foreground service, or updates it. The app must be visible. */
  startService(options: { title: string; usesCamera: boolean }): void;
  stopService(): void;
  /** While enabled, leaving the app on Android shrinks all of it to a system window. */
  setPictureInPictureEnabled(isEnabled: boolean): void;
  /** Returns the unsubscribe function. */
  subscribeToPictureInPicture(
    listener: (isActive: boolean) => void,
  ): () => void;
}
