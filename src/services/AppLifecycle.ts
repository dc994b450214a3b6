export interface AppLifecycle {
  isForeground(): boolean;
  /** Calls `listener` when the app enters or leaves the foreground. Returns the unsubscribe function. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}

/** Calls `listener` each time the app enters the foreground. Returns the unsubscribe function. */
export function subscribeToForeground(
  appLifecycle: AppLifecycle,
  listener: () => void,
): () => void {
  return appLifecycle.subscribe((isForeground) => {
    if (isForeground) {
      listener();
    }
  });
}
