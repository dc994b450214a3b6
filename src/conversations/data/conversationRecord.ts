import type { Schemas } from "../../api/types";
import type { ServerMessage } from "../../messages/data/types";
import type { ServerConversation } from "./types";

const RECEIPT_FIELDS = [
  "lastDeliveredSequence",
  "lastReadSequence",
  "deliveredToAllSequence",
  "readByAllSequence",
] as const;

export type Receipts = Record<(typeof RECEIPT_FIELDS)[number], number>;

/**
 * What this device knows about a conversation. Server data may arrive repeated or out of order,
 * so every `merge` function here gives the same result for a stale or repeated input.
 */
export interface ConversationRecord {
  id: string;
  /** The server's last full description. Its counters may be older than the fields below. */
  snapshot: ServerConversation;
  /** Every change up to this revision has been applied to the stored range. */
  cursor: number;
  /** The highest revision that the server has mentioned. */
  latestRevision: number;
  /** The bounds of the contiguous range of stored messages. */
  oldestSequence: number;
  newestSequence: number;
  /** As the server has confirmed them. */
  receipts: Receipts;
  /** Ahead of `receipts.lastReadSequence` while a read receipt is unsent. */
  lastReadSequence: number;
  lastMessage: ServerMessage | null;
  unreadCount: number;
  /** The user is no longer a member. */
  isReadOnly: boolean;
}

export function createRecord(snapshot: ServerConversation): ConversationRecord {
  return {
    id: snapshot.id,
    snapshot,
    cursor: snapshot.revision,
    latestRevision: snapshot.revision,
    oldestSequence: snapshot.lastMessage?.sequence ?? snapshot.lastSequence + 1,
    newestSequence: snapshot.lastSequence,
    receipts: {
      lastDeliveredSequence: snapshot.lastDeliveredSequence,
      lastReadSequence: snapshot.lastReadSequence,
      deliveredToAllSequence: snapshot.deliveredToAllSequence,
      readByAllSequence: snapshot.readByAllSequence,
    },
    lastReadSequence: snapshot.lastReadSequence,
    lastMessage: snapshot.lastMessage,
    unreadCount: snapshot.unreadCount,
    isReadOnly: false,
  };
}

export function mergeState(
  record: ConversationRecord,
  state: Schemas["ConversationState"],
): ConversationRecord {
  return {
    ...mergeReceipts(record, state),
    latestRevision: Math.max(record.latestRevision, state.revision),
    isReadOnly: false,
  };
}

/** Only the next revision advances the cursor. A later one leaves the record outdated. */
export function mergeMessage(
  record: ConversationRecord,
  { revision, sequence }: ServerMessage,
): ConversationRecord {
  const latestRevision = Math.max(record.latestRevision, revision);
  if (revision !== record.cursor + 1) {
    return { ...record, latestRevision };
  }
  const newestSequence = Math.max(record.newestSequence, sequence);
  return { ...record, latestRevision, cursor: revision, newestSequence };
}

export function mergeChangesPage(
  record: ConversationRecord,
  page: Schemas["ChangesResponse"],
  afterRevision: number,
): ConversationRecord {
  const mergedRecord = mergeSnapshot(record, page.conversation);
  // A history page moved the cursor back during the request, so this page does not continue it.
  if (record.cursor < afterRevision) {
    return mergedRecord;
  }
  // Pages are in revision order, so the range may have gaps until the last one.
  const newestSequence = page.nextCursor
    ? record.newestSequence
    : Math.max(record.newestSequence, page.conversation.lastSequence);
  const cursor = Math.max(record.cursor, page.revision);
  return { ...mergedRecord, cursor, newestSequence };
}

export function mergeHistoryPage(
  record: ConversationRecord,
  { conversation, nextCursor }: Schemas["HistoryResponse"],
): ConversationRecord {
  const oldestSequence = nextCursor
    ? Number(nextCursor)
    : conversation.joinedSequence;
  return {
    ...mergeSnapshot(record, conversation),
    oldestSequence: Math.min(record.oldestSequence, oldestSequence),
    // Changes to these rows during the request were ignored as below the range. Fetch them again.
    cursor: Math.min(record.cursor, conversation.revision),
  };
}

export function mergeMemberReceipt(
  record: ConversationRecord,
  receipt: Schemas["ReceiptResponse"],
  currentUserId: string,
): ConversationRecord {
  if (receipt.userId === currentUserId) {
    return mergeReceipts(record, receipt);
  }
  if (record.snapshot.type !== "private") {
    return record;
  }
  return mergeReceipts(record, {
    deliveredToAllSequence: receipt.lastDeliveredSequence,
    readByAllSequence: receipt.lastReadSequence,
  });
}

export function hasOlderHistory(record: ConversationRecord): boolean {
  return (
    !record.isReadOnly && record.oldestSequence > record.snapshot.joinedSequence
  );
}

export function hasAllUnreadMessages(record: ConversationRecord): boolean {
  const firstUnreadSequence = Math.max(
    record.lastReadSequence + 1,
    record.snapshot.joinedSequence,
  );
  return record.oldestSequence <= firstUnreadSequence;
}

/** Whether the server has changes, or an unread count, that this device cannot derive. */
export function isOutdated(record: ConversationRecord): boolean {
  const isUnreadCountOutdated =
    !hasAllUnreadMessages(record) &&
    record.lastReadSequence > record.snapshot.lastReadSequence;
  return (
    !record.isReadOnly &&
    (record.cursor < record.latestRevision || isUnreadCountOutdated)
  );
}

export function getPendingReceipt({
  receipts,
  lastReadSequence,
  newestSequence,
  unreadCount,
  isReadOnly,
}: ConversationRecord): {
  event: "message:read" | "message:delivered";
  sequence: number;
} | null {
  if (isReadOnly) {
    return null;
  }
  if (lastReadSequence > receipts.lastReadSequence) {
    return { event: "message:read", sequence: lastReadSequence };
  }
  // A read receipt implies delivery, and the user's own messages need no receipt.
  if (unreadCount > 0 && newestSequence > receipts.lastDeliveredSequence) {
    return { event: "message:delivered", sequence: newestSequence };
  }
  return null;
}

function mergeSnapshot(
  record: ConversationRecord,
  snapshot: ServerConversation,
): ConversationRecord {
  return snapshot.revision < record.snapshot.revision
    ? record
    : { ...mergeState(record, snapshot), snapshot };
}

function mergeReceipts(
  record: ConversationRecord,
  update: Partial<Receipts>,
): ConversationRecord {
  const receipts = { ...record.receipts };
  for (const field of RECEIPT_FIELDS) {
    receipts[field] = Math.max(receipts[field], update[field] ?? 0);
  }
  const lastReadSequence = Math.max(
    record.lastReadSequence,
    receipts.lastReadSequence,
  );
  return { ...record, receipts, lastReadSequence };
}
