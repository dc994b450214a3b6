import { replaceEqualDeep } from "@tanstack/react-query";

import {
  type ConversationRecord,
  createRecord,
  getPendingReceipt,
  hasAllUnreadMessages,
  isOutdated,
} from "../conversations/data/conversationRecord";
import { publishRecords } from "../conversations/data/conversationStore";
import {
  insertRecords,
  selectRecord,
  updateRecord,
} from "../conversations/data/conversationTable";
import type { ServerConversation } from "../conversations/data/types";
import type { Transaction } from "../database/Database";
import { publishMessages } from "../messages/data/messageEvents";
import {
  countIncomingMessages,
  saveMessages,
  selectMessages,
} from "../messages/data/messageTable";
import { removeOutboxEntries } from "../messages/data/outboxStore";
import { deleteOutboxEntries } from "../messages/data/outboxTable";
import type { ServerMessage } from "../messages/data/types";
import type { SyncContext } from "./syncContext";

/** Stores the conversations that are new to this device, each with its last message. */
export function addConversations(
  context: SyncContext,
  conversations: ServerConversation[],
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const records = await insertRecords(
      transaction,
      conversations.map(createRecord),
    );
    await saveMessages(
      transaction,
      records.flatMap((record) => record.lastMessage ?? []),
    );
    transaction.runAfterCommit(() => {
      publishRecords(records);
      records.forEach((record) => schedulePendingTasks(context, record));
    });
  });
}

/**
 * The one path by which events, acknowledgements and fetched pages change a stored conversation.
 * The record and `messages` commit together, so the cursor is never ahead of the rows.
 */
export function updateConversation(
  context: SyncContext,
  conversationId: string,
  mergeUpdate: (record: ConversationRecord) => ConversationRecord,
  messages: ServerMessage[] = [],
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    await removeFromOutbox(transaction, messages, context.userId);
    const storedRecord = await selectRecord(transaction, conversationId);
    if (!storedRecord) {
      transaction.runAfterCommit(() => context.accountQueue.schedule());
      return;
    }

    const mergedRecord = mergeUpdate(storedRecord);
    await storeMessages(transaction, mergedRecord, messages);
    const record = replaceEqualDeep(storedRecord, {
      ...mergedRecord,
      lastMessage: await selectLastMessage(transaction, conversationId),
      unreadCount: await countUnread(transaction, mergedRecord, context.userId),
    });
    if (record !== storedRecord) {
      await updateRecord(transaction, record);
      transaction.runAfterCommit(() => {
        publishRecords([record]);
        schedulePendingTasks(context, record);
      });
    }
  });
}

export function markReadOnly(
  context: SyncContext,
  conversationId: string,
): Promise<void> {
  return updateConversation(context, conversationId, (record) => ({
    ...record,
    isReadOnly: true,
  }));
}

export function schedulePendingTasks(
  context: SyncContext,
  record: ConversationRecord,
): void {
  if (isOutdated(record)) {
    context.changesQueue.schedule(record.id);
  }
  if (getPendingReceipt(record)) {
    context.receiptQueue.schedule(record.id);
  }
}

/** The server's copy proves that a message was sent, even if its acknowledgement was lost. */
async function removeFromOutbox(
  transaction: Transaction,
  messages: ServerMessage[],
  userId: string,
): Promise<void> {
  const messageIds = messages
    .filter((message) => message.senderId === userId)
    .map((message) => message.id);
  if (messageIds.length > 0) {
    await deleteOutboxEntries(transaction, messageIds);
    transaction.runAfterCommit(() => removeOutboxEntries(messageIds));
  }
}

async function storeMessages(
  transaction: Transaction,
  { oldestSequence }: ConversationRecord,
  messages: ServerMessage[],
): Promise<void> {
  const messagesInRange = messages.filter(
    (message) => message.sequence >= oldestSequence,
  );
  if (messagesInRange.length > 0) {
    const savedMessages = await saveMessages(transaction, messagesInRange);
    transaction.runAfterCommit(() => publishMessages(savedMessages));
  }
}

async function selectLastMessage(
  transaction: Transaction,
  conversationId: string,
): Promise<ServerMessage | null> {
  const [message] = await selectMessages(transaction, {
    conversationId,
    limit: 1,
  });
  return message ?? null;
}

/** When unread messages lie below the stored range, counting continues from the server's count. */
async function countUnread(
  transaction: Transaction,
  record: ConversationRecord,
  userId: string,
): Promise<number> {
  const { snapshot } = record;
  const baseline = hasAllUnreadMessages(record)
    ? { count: 0, sequence: record.lastReadSequence }
    : { count: snapshot.unreadCount, sequence: snapshot.lastSequence };
  const storedCount = await countIncomingMessages(transaction, {
    conversationId: record.id,
    userId,
    minSequence: baseline.sequence + 1,
    maxSequence: record.newestSequence,
  });
  return baseline.count + storedCount;
}
