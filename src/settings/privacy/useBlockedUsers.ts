import { requestApi } from "../../api/client";
import { usePagedQuery } from "../../api/usePagedQuery";
import { RELATIONSHIPS_QUERY_KEY } from "../../friends/queryKeys";

export function useBlockedUsers() {
  return usePagedQuery([...RELATIONSHIPS_QUERY_KEY, "blocks"], (cursor) =>
    requestApi("get", "/blocks", { query: { cursor } }),
  );
}
