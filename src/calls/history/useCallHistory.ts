import { useInfiniteQuery } from "@tanstack/react-query";

import { requestApi } from "../../api/client";

export function useCallHistory() {
  return useInfiniteQuery({
    queryKey: ["account", "calls"],
    queryFn: ({ pageParam }) =>
      requestApi("get", "/calls", { query: { cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
