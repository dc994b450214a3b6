import { type ConversationRecord, getSettings } from "./conversationRecord";
import { useConversationStore } from "./conversationStore";

/** Leaves out muted and archived conversations. */
export function countUnreadConversations(
  records: ReadonlyMap<string, ConversationRecord>,
): number {
  return [...records.values()]
    .filter((record) => record.unreadCount > 0)
    .map(getSettings)
    .filter(({ muted, archived }) => !muted && !archived).length;
}

export function useUnreadConversationCount(): number {
  return useConversationStore((state) =>
    countUnreadConversations(state.records),
  );
}
