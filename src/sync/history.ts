import { requestApi } from "../api/client";
import {
  type ConversationRecord,
  hasOlderHistory,
} from "../conversations/data/conversationRecord";
import {
  getRecord,
  useConversationStore,
} from "../conversations/data/conversationStore";
import { mergeHistoryPage } from "../conversations/data/recordMerging";
import { handleConversationError } from "./changes";
import { updateConversation } from "./conversationUpdates";
import type { SyncContext } from "./syncContext";

export const MESSAGE_PAGE_SIZE = 50;
/** The server's limit. */
const MAX_PAGE_SIZE = 200;
/** With more unread messages than this, a conversation opens at the oldest stored one. */
const MAX_PREFETCHED_UNREAD_COUNT = 1_000;

/** Extends the stored range downward by one page. */
export async function fetchOlderPage(
  context: SyncContext,
  conversationId: string,
  limit = MESSAGE_PAGE_SIZE,
): Promise<void> {
  const record = getRecord(conversationId);
  if (!record || !hasOlderHistory(record)) {
    return;
  }
  try {
    const page = await requestApi(
      "get",
      "/conversations/{conversation_id}/messages",
      {
        path: { conversation_id: conversationId },
        query: { beforeSequence: record.oldestSequence, limit },
      },
    );
    await updateConversation(
      context,
      conversationId,
      (storedRecord) => mergeHistoryPage(storedRecord, page),
      {
        history: page.items,
      },
    );
  } catch (error) {
    await handleConversationError(context, conversationId, error);
  }
}

/** Whether the server has messages from `sequence` on that are older than the stored range. */
export function isBelowStoredRange(
  conversationId: string,
  sequence: number,
): boolean {
  const record = getRecord(conversationId);
  return (
    record !== undefined &&
    hasOlderHistory(record) &&
    record.oldestSequence > sequence
  );
}

/** Extends the stored range downward until it includes `sequence` or the history ends. */
export async function fetchHistoryFrom(
  context: SyncContext,
  conversationId: string,
  sequence: number,
): Promise<void> {
  while (isBelowStoredRange(conversationId, sequence)) {
    await fetchOlderPage(context, conversationId, MAX_PAGE_SIZE);
  }
}

/** Returns the sequence from which unread messages are downloaded, or `Infinity` when there are none. */
export function getUnreadStartSequence(conversationId: string): number {
  const record = getRecord(conversationId);
  if (!record || record.unreadCount === 0) {
    return Infinity;
  }
  const precedingSequence = Math.max(
    record.lastReadSequence,
    record.newestSequence - MAX_PREFETCHED_UNREAD_COUNT,
  );
  return precedingSequence + 1;
}

/** Stores the latest page and the unread messages of every conversation, most recent first. */
export async function prefetchHistory(context: SyncContext): Promise<void> {
  const records = [...useConversationStore.getState().records.values()]
    .filter(hasOlderHistory)
    .filter((record) => isLatestPageMissing(record) || record.unreadCount > 0)
    .sort(
      (first, second) =>
        Date.parse(second.snapshot.lastMessageAt) -
        Date.parse(first.snapshot.lastMessageAt),
    );
  for (const record of records) {
    if (isLatestPageMissing(record)) {
      await fetchOlderPage(context, record.id);
    }
    await fetchHistoryFrom(
      context,
      record.id,
      getUnreadStartSequence(record.id),
    );
  }
}

function isLatestPageMissing(record: ConversationRecord): boolean {
  const storedCount = record.newestSequence - record.oldestSequence + 1;
  return storedCount < MESSAGE_PAGE_SIZE || record.lastMessage === null;
}
