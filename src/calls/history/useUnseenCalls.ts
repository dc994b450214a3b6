import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { requestApi } from "../../api/client";
import { useIsOffline } from "../../api/connectionStore";
import { queryClient } from "../../api/queryClient";

const UNSEEN_CALLS_KEY = ["account", "unseenCalls"];

/** The number of calls missed since the user last looked at the history. */
export function useUnseenCallCount(): number {
  const { data } = useQuery({
    queryKey: UNSEEN_CALLS_KEY,
    queryFn: () => requestApi("get", "/calls/unseen"),
  });
  return data?.count ?? 0;
}

/** Clears the count, on all of the user's devices, while this screen is focused. */
export function useSeenCallMarking(): void {
  const hasUnseenCalls = useUnseenCallCount() > 0;
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!hasUnseenCalls || !isFocused || isOffline) return;
    // After a failure the badge stays, and the next focus tries again.
    requestApi("delete", "/calls/unseen").then(
      () => queryClient.setQueryData(UNSEEN_CALLS_KEY, { count: 0 }),
      () => undefined,
    );
  }, [hasUnseenCalls, isFocused, isOffline]);
}
