import { requestApi } from "../api/client";
import {
  type ConversationRecord,
  hasOlderHistory,
  mergeHistoryPage,
} from "../conversations/data/conversationRecord";
import {
  getRecord,
  useConversationStore,
} from "../conversations/data/conversationStore";
import { handleConversationError } from "./changes";
import { updateConversation } from "./conversationUpdates";
import type { SyncContext } from "./syncContext";

export const MESSAGE_PAGE_SIZE = 50;

/** Extends the stored range downward by one page. */
export async function fetchOlderPage(
  context: SyncContext,
  conversationId: string,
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
        query: {
          beforeSequence: record.oldestSequence,
          limit: MESSAGE_PAGE_SIZE,
        },
      },
    );
    await updateConversation(
      context,
      conversationId,
      (storedRecord) => mergeHistoryPage(storedRecord, page),
      page.items,
    );
  } catch (error) {
    await handleConversationError(context, conversationId, error);
  }
}

/** Stores a page of every conversation, most recent first, so that each is readable offline. */
export async function fetchLatestPages(context: SyncContext): Promise<void> {
  const records = [...useConversationStore.getState().records.values()]
    .filter(isLatestPageMissing)
    .sort(
      (first, second) =>
        Date.parse(second.snapshot.lastMessageAt) -
        Date.parse(first.snapshot.lastMessageAt),
    );
  for (const record of records) {
    await fetchOlderPage(context, record.id);
  }
}

function isLatestPageMissing(record: ConversationRecord): boolean {
  const storedCount = record.newestSequence - record.oldestSequence + 1;
  return hasOlderHistory(record) && storedCount < MESSAGE_PAGE_SIZE;
}
