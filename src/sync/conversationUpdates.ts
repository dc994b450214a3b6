import { replaceEqualDeep } from "@tanstack/react-query";

import { queryClient } from "../api/queryClient";
import type { ConversationRecord } from "../conversations/data/conversationRecord";
import { publishRecords } from "../conversations/data/conversationStore";
import {
  insertRecords,
  selectRecord,
  updateRecord,
} from "../conversations/data/conversationTable";
import {
  listMessageProfiles,
  updateProfiles,
} from "../conversations/data/profiles";
import { createRecord } from "../conversations/data/recordMerging";
import type { ServerConversation } from "../conversations/data/types";
import { createMembersQuery } from "../conversations/data/useMembers";
import type { Transaction } from "../database/Database";
import {
  publishMediaDeletions,
  publishMediaDeletionsBefore,
} from "../messages/data/mediaDeletion";
import { publishMessages } from "../messages/data/messageEvents";
import {
  deleteMessagesBefore,
  saveMessages,
} from "../messages/data/messageTable";
import { removeOutboxEntries } from "../messages/data/outboxStore";
import { deleteOutboxEntries } from "../messages/data/outboxTable";
import type { ServerMessage } from "../messages/data/types";
import { logUnexpectedError } from "./logUnexpectedError";
import { schedulePendingTasks } from "./schedulePendingTasks";
import { summarizeMessages } from "./summarizeMessages";
import type { SyncContext } from "./syncContext";

interface ReceivedMessages {
  changes?: ServerMessage[];
  history?: ServerMessage[];
}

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
    const savedMessages = await saveMessages(
      transaction,
      records.flatMap((record) => record.lastMessage ?? []),
      context.user.id,
    );
    transaction.runAfterCommit(() => {
      updateProfiles([
        ...savedMessages.flatMap(listMessageProfiles),
        ...records.flatMap(({ snapshot }) => snapshot.peers),
      ]);
      publishRecords(records);
      records.forEach((record) => schedulePendingTasks(context, record));
    });
  });
}

/**
 * The one path by which events, responses and the user's actions change a stored conversation.
 * The record and the messages commit together, so the cursor is never ahead of the rows.
 */
export function updateConversation(
  context: SyncContext,
  conversationId: string,
  mergeUpdate: (record: ConversationRecord) => ConversationRecord,
  { changes = [], history = [] }: ReceivedMessages = {},
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    await removeFromOutbox(context, transaction, [...changes, ...history]);
    const storedRecord = await selectRecord(transaction, conversationId);
    if (!storedRecord) {
      transaction.runAfterCommit(() => context.accountQueue.schedule());
      return;
    }

    const mergedRecord = mergeUpdate(storedRecord);
    const { firstVisibleSequence } = mergedRecord;
    if (firstVisibleSequence > storedRecord.firstVisibleSequence) {
      await publishMediaDeletionsBefore(
        transaction,
        conversationId,
        firstVisibleSequence,
      );
      await deleteMessagesBefore(
        transaction,
        conversationId,
        firstVisibleSequence,
      );
    }
    // History omits a message that the user has deleted, so a late event must not restore it.
    const newChanges = changes.filter(
      ({ revision }) => revision > storedRecord.cursor,
    );
    await storeMessages(context, transaction, mergedRecord, [
      ...newChanges,
      ...history,
    ]);
    if (mergedRecord.snapshot !== storedRecord.snapshot) {
      transaction.runAfterCommit(() =>
        updateProfiles(mergedRecord.snapshot.peers),
      );
    }
    if (newChanges.some(({ kind }) => kind === "system")) {
      const { queryKey } = createMembersQuery(conversationId);
      transaction.runAfterCommit(
        () => void queryClient.invalidateQueries({ queryKey }),
      );
    }

    const record = replaceEqualDeep(storedRecord, {
      ...mergedRecord,
      ...(await summarizeMessages(transaction, mergedRecord)),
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

/** The server's copy proves that a message was sent, even if its acknowledgement was lost. */
async function removeFromOutbox(
  { user, attachmentUploader }: SyncContext,
  transaction: Transaction,
  messages: ServerMessage[],
): Promise<void> {
  const messageIds = messages
    .filter((message) => message.senderId === user.id)
    .map((message) => message.id);
  if (messageIds.length === 0) {
    return;
  }
  const entries = await deleteOutboxEntries(transaction, messageIds);
  transaction.runAfterCommit(() => {
    for (const { attachment } of entries) {
      if (attachment) {
        attachmentUploader?.release(attachment).catch(logUnexpectedError);
      }
    }
    removeOutboxEntries(messageIds);
  });
}

async function storeMessages(
  { user }: SyncContext,
  transaction: Transaction,
  { oldestSequence, firstVisibleSequence }: ConversationRecord,
  messages: ServerMessage[],
): Promise<void> {
  const messagesInRange = messages
    .filter((message) => message.sequence >= oldestSequence)
    .map((message) =>
      message.quote && message.quote.sequence < firstVisibleSequence
        ? { ...message, quote: null }
        : message,
    );
  await publishMediaDeletions(transaction, messagesInRange);
  const savedMessages = await saveMessages(
    transaction,
    messagesInRange,
    user.id,
  );
  transaction.runAfterCommit(() => {
    updateProfiles(savedMessages.flatMap(listMessageProfiles));
    publishMessages(savedMessages);
  });
}
