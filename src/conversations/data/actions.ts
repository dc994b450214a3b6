import { requestApi } from "../../api/client";
import { queryClient } from "../../api/queryClient";
import {
  addConversations,
  updateConversation,
} from "../../sync/conversationUpdates";
import { logUnexpectedError } from "../../sync/logUnexpectedError";
import { getSyncContext } from "../../sync/syncContext";
import { getRecord, useConversationStore } from "./conversationStore";

/** Works offline: the receipt is sent once the server is reachable. */
export function markConversationRead(conversationId: string): void {
  const visibleRecord = getRecord(conversationId);
  if (!visibleRecord || visibleRecord.unreadCount === 0) {
    return;
  }
  updateConversation(getSyncContext(), conversationId, (record) => ({
    ...record,
    lastReadSequence: Math.max(
      record.lastReadSequence,
      visibleRecord.newestSequence,
    ),
  })).catch(logUnexpectedError);
}

/** Resolves with the conversation's id. One that is already stored needs no request. */
export async function openPrivateConversation(userId: string): Promise<string> {
  const context = getSyncContext();
  const storedRecord = [
    ...useConversationStore.getState().records.values(),
  ].find(
    ({ snapshot }) =>
      snapshot.type === "private" && snapshot.peers[0]?.id === userId,
  );
  if (storedRecord) {
    return storedRecord.id;
  }
  const conversation = await requestApi("post", "/conversations", {
    body: { type: "private", memberIds: [userId] },
  });
  await addConversations(context, [conversation]);
  return conversation.id;
}

/** Stores a conversation that this device does not have yet, and resolves with its id. */
export async function fetchConversation(
  conversationId: string,
): Promise<string> {
  const context = getSyncContext();
  const conversation = await requestApi(
    "get",
    "/conversations/{conversation_id}",
    { path: { conversation_id: conversationId } },
  );
  await addConversations(context, [conversation]);
  return conversation.id;
}

/** Retries after `useConversations` or `useConversation` has reported an error. */
export function refreshConversations(): void {
  if (useConversationStore.getState().loadState === "error") {
    useConversationStore.setState({ loadState: "loading" });
  }
  getSyncContext().accountQueue.schedule();
  void queryClient.invalidateQueries({ queryKey: ["conversation"] });
}
