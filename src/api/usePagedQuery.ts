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
  /** Items to show, as stale data, until the first page loads. */
  getInitialItems?: () => Item[],
) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    initialData(): InfiniteData<Page<Item>, string | undefined> | undefined {
      const items = getInitialItems?.() ?? [];
      return items.length > 0
        ? { pages: [{ items }], pageParams: [undefined] }
        : undefined;
    },
    initialDataUpdatedAt: 0,
    select: selectItems<Item>,
  });

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }

  return { ...query, loadNextPage };
}
