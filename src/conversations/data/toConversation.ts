import type { OutboxEntry } from "../../messages/data/outboxStore";
import { toSentMessage, toUnsentMessage } from "../../messages/data/toMessage";
import type { Message } from "../../messages/data/types";
import { type ConversationRecord, getSettings } from "./conversationRecord";
import type { Conversation } from "./types";

const conversationsByRecord = new WeakMap<ConversationRecord, Conversation>();

/** Returns the same object until the conversation changes, so memoized rows skip rendering. */
export function toConversation(
  record: ConversationRecord,
  outboxEntries: OutboxEntry[],
): Conversation {
  const lastMessage = getLastMessage(record, outboxEntries);
  const cachedConversation = conversationsByRecord.get(record);
  if (cachedConversation?.lastMessage === lastMessage) {
    return cachedConversation;
  }

  const { snapshot } = record;
  const isPrivate = snapshot.type === "private";
  const conversation: Conversation = {
    ...snapshot,
    ...getSettings(record),
    peer: isPrivate ? (snapshot.peers[0] ?? null) : null,
    lastMessage,
    lastActivityAt: lastMessage?.createdAt ?? snapshot.lastMessageAt,
    unreadCount: record.unreadCount,
    lastReadSequence: record.lastReadSequence,
    isReadOnly: record.isReadOnly || (isPrivate && snapshot.peers.length === 0),
  };
  conversationsByRecord.set(record, conversation);
  return conversation;
}

function getLastMessage(
  { id, lastMessage, receipts }: ConversationRecord,
  outboxEntries: OutboxEntry[],
): Message | null {
  const sentAtMs = lastMessage ? Date.parse(lastMessage.createdAt) : 0;
  const entry = outboxEntries.findLast(
    ({ request, status, queuedAtMs }) =>
      request.conversationId === id &&
      (status === "sending" || queuedAtMs > sentAtMs),
  );
  if (entry) {
    return toUnsentMessage(entry);
  }
  return lastMessage && toSentMessage(lastMessage, receipts);
}
