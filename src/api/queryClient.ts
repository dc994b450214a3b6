import {
  focusManager,
  onlineManager,
  QueryClient,
} from "@tanstack/react-query";

import type { Services } from "../services/Services";
import { hasErrorCode } from "./ApiError";
import { useConnectionStore } from "./connectionStore";

export const QUERY_CACHE_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;

// networkMode "always" makes a request fail with `offline` instead of pausing indefinitely.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: "always",
      refetchOnReconnect: true,
      gcTime: QUERY_CACHE_MAX_AGE_MS,
      retry: (failureCount, error) =>
        failureCount < 1 && hasErrorCode(error, "internal_error"),
    },
    mutations: { networkMode: "always" },
  },
});

/** Refetches mounted queries on reconnect and on foreground. Stopping it empties the cache. */
export function startQueryRefetching({
  appLifecycle,
}: Pick<Services, "appLifecycle">): () => void {
  const unsubscribeFromConnection = useConnectionStore.subscribe(
    ({ isOffline }) => onlineManager.setOnline(!isOffline),
  );
  const unsubscribeFromLifecycle = appLifecycle.subscribe((isForeground) =>
    focusManager.setFocused(isForeground),
  );
  return () => {
    unsubscribeFromConnection();
    unsubscribeFromLifecycle();
    queryClient.clear();
  };
}
