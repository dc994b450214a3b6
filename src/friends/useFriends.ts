import { useQuery } from "@tanstack/react-query";

import { requestApi } from "../api/client";
import { RELATIONSHIPS_QUERY_KEY } from "./queryKeys";
import { sortUsersByName } from "./sortUsersByName";
import type { PublicUser } from "./types";

/** Reads every page; the server limits a user to 5,000 friends. */
async function fetchFriends(): Promise<PublicUser[]> {
  const friends: PublicUser[] = [];
  let cursor: string | undefined;
  do {
    const page = await requestApi("get", "/friends", { query: { cursor } });
    friends.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return friends;
}

export function useFriends() {
  return useQuery({
    queryKey: [...RELATIONSHIPS_QUERY_KEY, "friends"],
    queryFn: fetchFriends,
    select: sortUsersByName,
  });
}
