import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";

import { requestApi } from "../../api/client";
import { fetchAllPages } from "../../api/fetchAllPages";
import { useDebouncedInput } from "../../api/useDebouncedInput";
import { findCachedChannel } from "./channelCache";
import { channelKeys } from "./queryKeys";
import type { Channel } from "./types";

function sortByActivity(channels: Channel[]): Channel[] {
  return [...channels].sort(
    (first, second) =>
      Date.parse(second.lastActivityAt) - Date.parse(first.lastActivityAt),
  );
}

export function useFollowedAndOwnedChannels() {
  return useQuery({
    queryKey: channelKeys.followedAndOwned,
    queryFn: () =>
      fetchAllPages((cursor) =>
        requestApi("get", "/channels", { query: { cursor } }),
      ),
    select: sortByActivity,
  });
}

export function useOwnedChannels(userId: string) {
  return useQuery({
    queryKey: channelKeys.owner(userId),
    queryFn: () =>
      fetchAllPages((cursor) =>
        requestApi("get", "/users/{user_id}/channels", {
          path: { user_id: userId },
          query: { cursor },
        }),
      ),
    select: sortByActivity,
  });
}

export function useTrendingChannels() {
  return useQuery({
    queryKey: channelKeys.trending,
    queryFn: async () => (await requestApi("get", "/channels/trending")).items,
  });
}

export function useChannel(slug: string) {
  return useQuery({
    queryKey: channelKeys.detail(slug),
    queryFn: () =>
      requestApi("get", "/channels/by-slug/{slug}", { path: { slug } }),
    initialData: () => findCachedChannel(slug),
    initialDataUpdatedAt: 0,
  });
}

export function useChannelSearch(searchText: string) {
  const text = useDebouncedInput(searchText);
  const {
    data = [],
    isFetching,
    error,
    refetch,
  } = useQuery({
    queryKey: channelKeys.search(text),
    queryFn: async () =>
      text
        ? (await requestApi("get", "/channels/search", { query: { text } }))
            .items
        : [],
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return {
    channels: data,
    isSearching: isFetching || text !== searchText,
    error,
    refetch,
  };
}

/** Returns `undefined` until the server has answered for this exact `slug`. */
export function useSlugAvailability(
  slug: string | null,
  channelId: string | undefined,
): boolean | undefined {
  const debouncedSlug = useDebouncedInput(slug);
  const { data } = useQuery({
    queryKey: ["slugAvailability", debouncedSlug, channelId],
    queryFn: debouncedSlug
      ? () =>
          requestApi("get", "/channels/slug-availability", {
            query: { slug: debouncedSlug, channelId },
          })
      : skipToken,
    gcTime: 0,
  });
  return slug === debouncedSlug ? data?.isAvailable : undefined;
}
