import { type QueryKey, useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

import { requestApi } from "../../api/client";
import { useRefetchOnFocus } from "../../connection/useRefetchOnFocus";
import { discardOlderPages, flattenPosts, listCachedPosts } from "./postCache";
import { postKeys } from "./queryKeys";
import type { PostPage, PostPages } from "./types";

export type PostQuery = ReturnType<typeof usePosts>;

function usePosts(
  queryKey: QueryKey,
  fetchPage: (cursor: string | null) => Promise<PostPage>,
  initialData?: () => PostPages | undefined,
) {
  // Declared first, so that it runs before the query's refetch on mount.
  useEffect(() => discardOlderPages(queryKey), [queryKey]);
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    initialData,
    initialDataUpdatedAt: 0,
    select: flattenPosts,
  });
  useRefetchOnFocus(query);
  return query;
}

export function useFeedPosts(): PostQuery {
  return usePosts(postKeys.feed, (cursor) =>
    requestApi("get", "/feed", { query: { cursor } }),
  );
}

export function useTrendingPosts(): PostQuery {
  return usePosts(postKeys.trending, () =>
    requestApi("get", "/posts/trending"),
  );
}

/** Starts from the channel's posts in the cached feed, so that it opens offline too. */
export function useChannelPosts(channelId: string): PostQuery {
  return usePosts(
    useMemo(() => postKeys.channel(channelId), [channelId]),
    (cursor) =>
      requestApi("get", "/channels/{channel_id}/posts", {
        path: { channel_id: channelId },
        query: { cursor },
      }),
    () => {
      const items = listCachedPosts(postKeys.feed).filter(
        (post) => post.channelId === channelId,
      );
      return items.length > 0
        ? { pages: [{ items, nextCursor: null }], pageParams: [null] }
        : undefined;
    },
  );
}
