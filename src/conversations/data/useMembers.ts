import { queryOptions, useQuery } from "@tanstack/react-query";

import { requestApi } from "../../api/client";
import { updateProfiles } from "./profiles";

/** Synchronization invalidates this query on a membership change, and patches its receipts. */
export function createMembersQuery(conversationId: string) {
  return queryOptions({
    queryKey: ["members", conversationId],
    queryFn: async () => {
      const page = await requestApi(
        "get",
        "/conversations/{conversation_id}/members",
        { path: { conversation_id: conversationId } },
      );
      updateProfiles(page.items.map(({ user }) => user));
      return page.items;
    },
  });
}

export function useMembers(conversationId: string) {
  return useQuery(createMembersQuery(conversationId));
}
