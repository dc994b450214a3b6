import { useQuery } from "@tanstack/react-query";

import { requestApi } from "../api/client";
import { fetchAllPages } from "../api/fetchAllPages";
import { RELATIONSHIPS_QUERY_KEY } from "./queryKeys";
import { sortUsersByName } from "./sortUsersByName";
import type { FriendRequests } from "./types";

// The server limits a user's sent requests to this count, but not the received ones.
const MAX_REQUEST_COUNT = 5_000;

function fetchRequestList(direction: keyof FriendRequests) {
  return fetchAllPages(
    (cursor) =>
      requestApi("get", `/friend-requests/${direction}`, { query: { cursor } }),
    MAX_REQUEST_COUNT,
  );
}

async function fetchFriendRequests(): Promise<FriendRequests> {
  const [received, sent] = await Promise.all([
    fetchRequestList("received"),
    fetchRequestList("sent"),
  ]);
  return { received: sortUsersByName(received), sent: sortUsersByName(sent) };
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
