import { useMemo, useState } from "react";

import type { Post } from "../data/types";

const TOP_THRESHOLD = 24;

/** Withholds the posts that arrive while the list is scrolled, so that the content never moves. */
export function useDeferredPosts(posts: Post[]) {
  const [cutoffTimeMs, setCutoffTimeMs] = useState(Infinity);
  const visiblePosts = useMemo(
    () => posts.filter((post) => Date.parse(post.createdAt) <= cutoffTimeMs),
    [posts, cutoffTimeMs],
  );
  const deferredCount = posts.length - visiblePosts.length;

  function handleScrollOffset(offset: number) {
    const [newestPost] = posts;
    if (newestPost && deferredCount === 0) {
      setCutoffTimeMs(
        offset > TOP_THRESHOLD ? Date.parse(newestPost.createdAt) : Infinity,
      );
    }
  }

  return {
    visiblePosts,
    deferredCount,
    isDeferring: cutoffTimeMs !== Infinity,
    handleScrollOffset,
    showDeferredPosts: () => setCutoffTimeMs(Infinity),
  };
}
