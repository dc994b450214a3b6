import { useMemo } from "react";

import {
  type OutboxEntry,
  useOutboxStore,
} from "../../messages/data/outboxStore";
import type { LoadState } from "../../sync/LoadState";
import type { ConversationRecord } from "./conversationRecord";
import { useConversationStore } from "./conversationStore";
import { toConversation } from "./toConversation";
import type { Conversation } from "./types";

/** Pinned first, then by recent activity. Includes archived conversations, but not empty or deleted ones. */
export function useConversations(): {
  conversations: Conversation[];
  loadState: LoadState;
} {
  const { records, loadState } = useConversationStore();
  const outboxEntries = useOutboxStore((state) => state.entries);
  const conversations = useMemo(
    () => listConversations([...records.values()], outboxEntries),
    [records, outboxEntries],
  );
  return {
    conversations,
    loadState: conversations.length > 0 ? "ready" : loadState,
  };
}

export function listConversations(
  records: ConversationRecord[],
  outboxEntries: OutboxEntry[],
): Conversation[] {
  return records
    .map((record) => toConversation(record, outboxEntries))
    .filter((conversation) => conversation.lastMessage !== null)
    .map((conversation) => ({
      conversation,
      pinnedAtMs: conversation.pinnedAt ? Date.parse(conversation.pinnedAt) : 0,
      activityMs: Date.parse(conversation.lastActivityAt),
    }))
    .sort(
      (first, second) =>
        second.pinnedAtMs - first.pinnedAtMs ||
        second.activityMs - first.activityMs,
    )
    .map(({ conversation }) => conversation);
}
