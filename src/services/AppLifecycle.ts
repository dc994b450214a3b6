export interface AppLifecycle {
  isForeground(): boolean;
  /** Calls `listener` when the app enters or leaves the foreground. Returns the unsubscribe function. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}
