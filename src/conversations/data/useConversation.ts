import { useQuery } from "@tanstack/react-query";

import { hasErrorCode } from "../../api/ApiError";
import { useOutboxStore } from "../../messages/data/outboxStore";
import type { LoadState } from "../../sync/LoadState";
import { fetchConversation } from "./actions";
import { useConversationStore } from "./conversationStore";
import { toConversation } from "./toConversation";
import type { Conversation } from "./types";

/** A `ready` state without a conversation means that it was not found. */
export function useConversation(conversationId: string): {
  conversation: Conversation | undefined;
  loadState: LoadState;
} {
  const record = useConversationStore((state) =>
    state.records.get(conversationId),
  );
  const conversation = useOutboxStore(
    (state) => record && toConversation(record, state.entries),
  );
  const isListLoading = useConversationStore(
    (state) => state.loadState === "loading",
  );
  // A link or a notification can name a conversation that has not been synchronized yet.
  const { error } = useQuery({
    queryKey: ["conversation", conversationId],
    queryFn: () => fetchConversation(conversationId),
    enabled: !record && !isListLoading,
    gcTime: 0,
  });

  if (conversation || hasErrorCode(error, "not_found")) {
    return { conversation, loadState: "ready" };
  }
  return { conversation, loadState: error ? "error" : "loading" };
}
