import { hasErrorCode } from "../api/ApiError";
import { requestApi } from "../api/client";
import { getRecord } from "../conversations/data/conversationStore";
import {
  mergeChangesPage,
  mergeMessage,
} from "../conversations/data/recordMerging";
import type { ServerMessage } from "../messages/data/types";
import { markReadOnly, updateConversation } from "./conversationUpdates";
import type { SyncContext } from "./syncContext";

/** Stores a message from an event, an acknowledgement or a response. */
export function applyMessage(
  context: SyncContext,
  message: ServerMessage,
): Promise<void> {
  return updateConversation(
    context,
    message.conversationId,
    (record) => mergeMessage(record, message),
    { changes: [message] },
  );
}

/** Fetches one page of changes. Storing it schedules the next, if the record is still outdated. */
export async function fetchChanges(
  context: SyncContext,
  conversationId: string,
): Promise<void> {
  const afterRevision = getRecord(conversationId)?.cursor;
  if (afterRevision === undefined) {
    return;
  }
  try {
    const page = await requestApi(
      "get",
      "/conversations/{conversation_id}/changes",
      { path: { conversation_id: conversationId }, query: { afterRevision } },
    );
    await updateConversation(
      context,
      conversationId,
      (record) => mergeChangesPage(record, page, afterRevision),
      { changes: page.items },
    );
  } catch (error) {
    await handleConversationError(context, conversationId, error);
  }
}

/** `not_found` means that the user is no longer a member. Any other error is rethrown. */
export async function handleConversationError(
  context: SyncContext,
  conversationId: string,
  error: unknown,
): Promise<void> {
  if (!hasErrorCode(error, "not_found")) {
    throw error;
  }
  await markReadOnly(context, conversationId);
}
