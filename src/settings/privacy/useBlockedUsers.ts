import { useInfiniteQuery } from "@tanstack/react-query";

import { requestApi } from "../../api/client";
import { RELATIONSHIPS_QUERY_KEY } from "../../friends/queryKeys";

export function useBlockedUsers() {
  return useInfiniteQuery({
    queryKey: [...RELATIONSHIPS_QUERY_KEY, "blocks"],
    queryFn: ({ pageParam: cursor }) =>
      requestApi("get", "/blocks", { query: { cursor: cursor || undefined } }),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
