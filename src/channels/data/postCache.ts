import type { QueryKey } from "@tanstack/react-query";

import { queryClient } from "../../api/queryClient";
import { postKeys } from "./queryKeys";
import type { Post, PostPages } from "./types";
import { updateCachedQueries } from "./updateCachedQueries";

function updatePages(
  queryKey: QueryKey,
  updateItems: (posts: Post[], pageIndex: number) => Post[],
) {
  updateCachedQueries<PostPages>(queryKey, (data) => ({
    ...data,
    pages: data.pages.map((page, pageIndex) => ({
      ...page,
      items: updateItems(page.items, pageIndex),
    })),
  }));
}

function flattenPosts(data: PostPages | undefined): Post[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

export function listCachedPosts(queryKey: QueryKey): Post[] {
  return queryClient
    .getQueriesData<PostPages>({ queryKey })
    .flatMap(([, data]) => flattenPosts(data));
}

/** Ignores a post that the list already has, because events can repeat. */
export function insertCachedPost(queryKey: QueryKey, post: Post): void {
  if (listCachedPosts(queryKey).some(({ id }) => id === post.id)) {
    return;
  }
  updatePages(queryKey, (posts, pageIndex) =>
    pageIndex === 0
      ? [post, ...posts].sort(
          (first, second) =>
            Date.parse(second.createdAt) - Date.parse(first.createdAt),
        )
      : posts,
  );
}

export function updateCachedPosts(
  isAffected: (post: Post) => boolean,
  updatePost: (post: Post) => Post,
): void {
  updatePages(postKeys.all, (posts) =>
    posts.map((post) => (isAffected(post) ? updatePost(post) : post)),
  );
}

export function replaceCachedPost(post: Post): void {
  updateCachedPosts(
    ({ id }) => id === post.id,
    () => post,
  );
}

export function removeCachedPosts(isAffected: (post: Post) => boolean): void {
  updatePages(postKeys.all, (posts) =>
    posts.filter((post) => !isAffected(post)),
  );
}

/** A refetch requests every cached page in turn, so older pages are dropped before one. */
export function discardOlderPages(queryKey: QueryKey): void {
  updateCachedQueries<PostPages>(queryKey, ({ pages, pageParams }) => ({
    pages: pages.slice(0, 1),
    pageParams: pageParams.slice(0, 1),
  }));
}
