import { useSyncExternalStore } from "react";

/** Shorter than a second, so that timer drift never skips a displayed value. */
const UPDATE_INTERVAL_MS = 250;

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, UPDATE_INTERVAL_MS);
  return () => clearInterval(interval);
}

export function useElapsedSeconds(startMs: number): number {
  return useSyncExternalStore(subscribeToClock, () =>
    Math.floor((Date.now() - startMs) / 1000),
  );
}
