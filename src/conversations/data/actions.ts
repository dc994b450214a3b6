import { requestApi } from "../../api/client";
import { queryClient } from "../../api/queryClient";
import { discardMessage } from "../../messages/data/actions";
import { useOutboxStore } from "../../messages/data/outboxStore";
import {
  addConversations,
  updateConversation,
} from "../../sync/conversationUpdates";
import { logUnexpectedError } from "../../sync/logUnexpectedError";
import { getSyncContext } from "../../sync/syncContext";
import { getRecord, useConversationStore } from "./conversationStore";
import { saveDraft } from "./drafts";
import { mergeSnapshot, truncateRange } from "./recordMerging";
import type { ConversationSettings, ServerConversation } from "./types";
import { createMembersQuery } from "./useMembers";

/** Works offline: the receipt is sent once the server is reachable. */
export function markConversationRead(
  conversationId: string,
  throughSequence = Infinity,
): void {
  const visibleRecord = getRecord(conversationId);
  if (!visibleRecord || visibleRecord.unreadCount === 0) {
    return;
  }
  updateConversation(getSyncContext(), conversationId, (record) => ({
    ...record,
    lastReadSequence: Math.max(
      record.lastReadSequence,
      Math.min(visibleRecord.newestSequence, throughSequence),
    ),
  })).catch(logUnexpectedError);
}

/** Works offline. */
export function updateConversationSettings(
  conversationId: string,
  settings: Partial<ConversationSettings>,
): Promise<void> {
  return updateConversation(getSyncContext(), conversationId, (record) => ({
    ...record,
    pendingSettings: { ...record.pendingSettings, ...settings },
  }));
}

/** Deletes the messages that this device has received, for this user only. Works offline. */
export function deleteConversation(conversationId: string): Promise<void> {
  saveDraft(conversationId, "");
  useOutboxStore
    .getState()
    .entries.filter(({ request }) => request.conversationId === conversationId)
    .forEach(({ request }) => discardMessage(request.id));
  return updateConversation(getSyncContext(), conversationId, (record) => {
    const lastSequence = Math.max(
      record.newestSequence,
      record.lastMessage?.sequence ?? 0,
    );
    return {
      ...truncateRange(record, lastSequence + 1),
      pendingSettings: {
        ...record.pendingSettings,
        pinnedAt: null,
        archived: false,
      },
    };
  });
}

/** Stores the response of a request that created or changed a conversation. */
export function storeConversation(snapshot: ServerConversation): Promise<void> {
  const context = getSyncContext();
  return getRecord(snapshot.id)
    ? updateConversation(context, snapshot.id, (record) =>
        mergeSnapshot(record, snapshot),
      )
    : addConversations(context, [snapshot]);
}

/** Fetches a conversation's changes without waiting for their event. */
export function syncConversation(conversationId: string): void {
  getSyncContext().changesQueue.schedule(conversationId);
}

/** Fetches the members' profiles and receipts, which have no revision. */
export function refreshMembers(conversationId: string): void {
  syncConversation(conversationId);
  const snapshot = getRecord(conversationId)?.snapshot;
  // A snapshot names only the first few peers.
  if (snapshot && snapshot.memberCount > snapshot.peers.length + 1) {
    void queryClient.prefetchQuery(createMembersQuery(conversationId));
  }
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
