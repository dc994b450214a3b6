import { subscribeToEvent } from "../api/socket";
import {
  getRecord,
  useConversationStore,
} from "../conversations/data/conversationStore";
import { countUnreadConversations } from "../conversations/data/useUnreadConversationCount";
import { combineCleanups } from "../services/combineCleanups";
import type { Services } from "../services/Services";
import {
  createMessageNotification,
  getConversationPath,
} from "./createMessageNotification";
import { presentNotification } from "./presentNotification";

/** Keeps one notification for each unread conversation, and their number on the app icon. */
export function startMessageNotifications(services: Services): () => void {
  const { pushGateway } = services;
  /** The sequence that each conversation's notification shows. */
  const notifiedSequences = new Map<string, number>();
  let badgeCount: number | undefined;

  const dismissConversation = (conversationId: string) =>
    void pushGateway.dismissNotification(getConversationPath(conversationId));

  return combineCleanups([
    subscribeToEvent("message:new", (message) => {
      const { conversationId, sequence } = message;
      const notification = createMessageNotification(
        message,
        getRecord(conversationId),
      );
      if (
        notification &&
        sequence > (notifiedSequences.get(conversationId) ?? 0)
      ) {
        notifiedSequences.set(conversationId, sequence);
        void presentNotification(services, notification);
      }
    }),
    subscribeToEvent(
      "message:updated",
      ({ conversationId, sequence, countsAsUnread }) => {
        if (
          !countsAsUnread &&
          sequence === notifiedSequences.get(conversationId)
        ) {
          dismissConversation(conversationId);
        }
      },
    ),
    useConversationStore.subscribe(({ records, loadState }, previousState) => {
      for (const { id, unreadCount } of records.values()) {
        if (unreadCount === 0 && previousState.records.get(id)?.unreadCount) {
          dismissConversation(id);
        }
      }
      const count = countUnreadConversations(records);
      if (loadState === "ready" && count !== badgeCount) {
        badgeCount = count;
        void pushGateway.setBadgeCount(count);
      }
    }),
  ]);
}
