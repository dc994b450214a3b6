import type { QueryKey } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

import { requestApi } from "../../api/client";
import type { FetchPage } from "../../api/fetchAllPages";
import { usePagedQuery } from "../../api/usePagedQuery";
import { useRefetchOnFocus } from "../../connection/useRefetchOnFocus";
import { discardOlderPages, listCachedPosts } from "./postCache";
import { postKeys } from "./queryKeys";
import type { Post } from "./types";

export type PostQuery = ReturnType<typeof usePosts>;

function usePosts(
  queryKey: QueryKey,
  fetchPage: FetchPage<Post>,
  getInitialPosts?: () => Post[],
) {
  // Declared first, so that it runs before the query's refetch on mount.
  useEffect(() => discardOlderPages(queryKey), [queryKey]);
  const query = usePagedQuery(queryKey, fetchPage, getInitialPosts);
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
    () =>
      listCachedPosts(postKeys.feed).filter(
        (post) => post.channelId === channelId,
      ),
  );
}
