import type { Receipts } from "../../conversations/data/conversationRecord";
import { getSyncContext } from "../../sync/syncContext";
import type { OutboxEntry } from "./outboxStore";
import type { Message, MessageStatus, ServerMessage } from "./types";

export const DEFAULT_MESSAGE_FIELDS = {
  body: null,
  mediaKey: null,
  mediaSize: 0,
  media: null,
  effect: "none",
  replyTo: null,
  quote: null,
  isForwarded: false,
  editedAt: null,
  deletedForAll: false,
  deletedForMe: false,
  countsAsUnread: true,
  reactions: [],
  systemEvent: null,
  call: null,
} satisfies Partial<ServerMessage>;

// A message keeps its identity until it changes, so memoized rows skip rendering.
const messagesBySource = new WeakMap<ServerMessage | OutboxEntry, Message>();

export function toSentMessage(
  serverMessage: ServerMessage,
  receipts: Receipts,
): Message {
  const isOutgoing = serverMessage.senderId === getSyncContext().user.id;
  const status = isOutgoing
    ? getDeliveryStatus(serverMessage.sequence, receipts)
    : "sent";
  const cachedMessage = messagesBySource.get(serverMessage);
  if (cachedMessage?.status === status) {
    return cachedMessage;
  }
  const message = { ...serverMessage, isOutgoing, status, errorCode: null };
  messagesBySource.set(serverMessage, message);
  return message;
}

export function toUnsentMessage(entry: OutboxEntry): Message {
  const message = messagesBySource.get(entry) ?? createUnsentMessage(entry);
  messagesBySource.set(entry, message);
  return message;
}

function createUnsentMessage(entry: OutboxEntry): Message {
  const { user } = getSyncContext();
  return {
    ...DEFAULT_MESSAGE_FIELDS,
    ...entry.request,
    ...entry.expectedFields,
    senderId: user.id,
    sender: user,
    createdAt: new Date(entry.queuedAtMs).toISOString(),
    sequence: null,
    isOutgoing: true,
    status: entry.status,
    errorCode: entry.errorCode,
    attachment: entry.attachment,
  };
}

function getDeliveryStatus(
  sequence: number,
  { deliveredToAllSequence, readByAllSequence, firstSharedSequence }: Receipts,
): MessageStatus {
  // Every other member joined after this message, so their receipts do not cover it.
  if (sequence < firstSharedSequence) {
    return "sent";
  }
  if (sequence <= readByAllSequence) {
    return "read";
  }
  return sequence <= deliveredToAllSequence ? "delivered" : "sent";
}
