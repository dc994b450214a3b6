import { useCallback, useSyncExternalStore } from "react";

const POLL_INTERVAL_MS = 250;

/** Counts down to `deadlineMs` by the clock, so that time spent in the background is included. */
export function useRemainingSeconds(deadlineMs: number): number {
  const subscribeToClock = useCallback(
    (onChange: () => void) => {
      const interval = setInterval(() => {
        if (Date.now() >= deadlineMs) {
          clearInterval(interval);
        }
        onChange();
      }, POLL_INTERVAL_MS);
      return () => clearInterval(interval);
    },
    [deadlineMs],
  );

  return useSyncExternalStore(subscribeToClock, () =>
    Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000)),
  );
}
