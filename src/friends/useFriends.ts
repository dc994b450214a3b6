import { queryOptions, useQuery } from "@tanstack/react-query";

import { requestApi } from "../api/client";
import { fetchAllPages } from "../api/fetchAllPages";
import { updateProfiles } from "../conversations/data/profiles";
import { RELATIONSHIPS_QUERY_KEY } from "./queryKeys";
import { sortUsersByName } from "./sortUsersByName";
import type { PublicUser } from "./types";

/** Reads every page; the server limits a user to 5,000 friends. */
async function fetchFriends(): Promise<PublicUser[]> {
  const friends = await fetchAllPages((cursor) =>
    requestApi("get", "/friends", { query: { cursor } }),
  );
  updateProfiles(friends);
  return friends;
}

const FRIENDS_QUERY_OPTIONS = queryOptions({
  queryKey: [...RELATIONSHIPS_QUERY_KEY, "friends"],
  queryFn: fetchFriends,
});

export function useFriends() {
  return useQuery({ ...FRIENDS_QUERY_OPTIONS, select: sortUsersByName });
}

/** Makes no request, so the result is undefined until another screen has loaded the list. */
export function useCachedFriends(): PublicUser[] | undefined {
  return useQuery({ ...FRIENDS_QUERY_OPTIONS, enabled: false }).data;
}
