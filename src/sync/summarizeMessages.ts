import {
  type ConversationRecord,
  hasAllUnreadMessages,
} from "../conversations/data/conversationRecord";
import type { Transaction } from "../database/Database";
import {
  selectMessages,
  selectUnreadSummary,
} from "../messages/data/messageTable";

/** Derives the fields of `record` that follow from its stored messages. */
export async function summarizeMessages(
  transaction: Transaction,
  record: ConversationRecord,
): Promise<Pick<ConversationRecord, "lastMessage" | "unreadCount">> {
  const [lastMessage = null] = await selectMessages(transaction, {
    conversationId: record.id,
    order: "DESC",
    limit: 1,
  });
  return {
    lastMessage,
    unreadCount: await countUnreadMessages(transaction, record),
  };
}

/** When unread messages lie below the stored range, counting continues from the server's count. */
async function countUnreadMessages(
  transaction: Transaction,
  record: ConversationRecord,
): Promise<number> {
  const { snapshot } = record;
  const baseline = hasAllUnreadMessages(record)
    ? { count: 0, sequence: record.lastReadSequence }
    : { count: snapshot.unreadCount, sequence: snapshot.lastSequence };
  const { count } = await selectUnreadSummary(transaction, {
    conversationId: record.id,
    minSequence: baseline.sequence + 1,
    maxSequence: record.newestSequence,
  });
  return baseline.count + count;
}
