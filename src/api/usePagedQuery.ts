import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
} from "@tanstack/react-query";

import type { FetchPage, Page } from "./fetchAllPages";

function selectItems<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** A list that loads a page at a time. `data` holds the items of every loaded page. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: FetchPage<Item>,
) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: selectItems<Item>,
  });

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }

  return { ...query, loadNextPage };
}
