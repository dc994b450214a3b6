import { getSettings } from "./conversationRecord";
import { useConversationStore } from "./conversationStore";

/** The number of conversations with unread messages, apart from muted and archived ones. */
export function useUnreadConversationCount(): number {
  return useConversationStore(
    (state) =>
      [...state.records.values()]
        .filter((record) => record.unreadCount > 0)
        .map(getSettings)
        .filter(({ muted, archived }) => !muted && !archived).length,
  );
}
