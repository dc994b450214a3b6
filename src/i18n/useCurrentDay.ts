import dayjs from "dayjs";
import { useSyncExternalStore } from "react";

const POLL_INTERVAL_MS = 60_000;

// Polling, unlike a timeout until midnight, also notices suspension and time zone changes.
function subscribeToClock(listener: () => void): () => void {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

function getCurrentDay(): string {
  return dayjs().format("YYYY-MM-DD");
}

/** Renders the caller again when the local date changes, which keeps labels such as "Today" correct. */
export function useCurrentDay(): string {
  return useSyncExternalStore(subscribeToClock, getCurrentDay);
}
