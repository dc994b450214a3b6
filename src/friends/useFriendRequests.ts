import { useQuery } from "@tanstack/react-query";

import { requestApi } from "../api/client";
import { RELATIONSHIPS_QUERY_KEY } from "./queryKeys";
import { sortUsersByName } from "./sortUsersByName";
import type { FriendRequests } from "./types";

/** Reads the first page of each list; answering requests brings later ones onto it. */
async function fetchFriendRequests(): Promise<FriendRequests> {
  const [receivedPage, sentPage] = await Promise.all([
    requestApi("get", "/friend-requests/received"),
    requestApi("get", "/friend-requests/sent"),
  ]);
  return {
    received: sortUsersByName(receivedPage.items),
    sent: sortUsersByName(sentPage.items),
  };
}

export function useFriendRequests() {
  return useQuery({
    queryKey: [...RELATIONSHIPS_QUERY_KEY, "friendRequests"],
    queryFn: fetchFriendRequests,
  });
}

export function useReceivedRequestCount(): number {
  return useFriendRequests().data?.received.length ?? 0;
}
