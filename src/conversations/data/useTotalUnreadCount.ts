import { useConversationStore } from "./conversationStore";

export function useTotalUnreadCount(): number {
  return useConversationStore((state) =>
    [...state.records.values()].reduce(
      (total, record) => total + record.unreadCount,
      0,
    ),
  );
}
