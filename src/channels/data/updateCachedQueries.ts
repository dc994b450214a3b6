import type { QueryKey } from "@tanstack/react-query";

import { queryClient } from "../../api/queryClient";

/** Changes the data of every query under `queryKey`, without marking it as freshly fetched. */
export function updateCachedQueries<Data>(
  queryKey: QueryKey,
  updateData: (data: Data) => Data,
): void {
  for (const { queryKey: key, state } of queryClient
    .getQueryCache()
    .findAll({ queryKey })) {
    queryClient.setQueryData<Data>(key, (data) => data && updateData(data), {
      updatedAt: state.isInvalidated ? 0 : state.dataUpdatedAt,
    });
  }
  // A response that is already in flight may predate the change and would overwrite it.
  void queryClient.invalidateQueries({ queryKey, fetchStatus: "fetching" });
}
