import { useMemo } from "react";

import { useOutboxStore } from "../../messages/data/outboxStore";
import type { LoadState } from "../../sync/LoadState";
import { useConversationStore } from "./conversationStore";
import { toConversation } from "./toConversation";
import type { Conversation } from "./types";

/** Most recent activity first. A private conversation is listed once it has a message. */
export function useConversations(): {
  conversations: Conversation[];
  loadState: LoadState;
} {
  const { records, loadState } = useConversationStore();
  const outboxEntries = useOutboxStore((state) => state.entries);
  const conversations = useMemo(
    () =>
      sortByActivity(
        [...records.values()]
          .map((record) => toConversation(record, outboxEntries))
          .filter(({ type, lastMessage }) => type !== "private" || lastMessage),
      ),
    [records, outboxEntries],
  );
  return { conversations, loadState };
}

function sortByActivity(conversations: Conversation[]): Conversation[] {
  return conversations
    .map((conversation) => ({
      conversation,
      activityMs: Date.parse(conversation.lastActivityAt),
    }))
    .sort((first, second) => second.activityMs - first.activityMs)
    .map(({ conversation }) => conversation);
}
