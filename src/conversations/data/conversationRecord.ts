import type { Schemas } from "../../api/types";
import type { ServerMessage } from "../../messages/data/types";
import type { ConversationSettings, ServerConversation } from "./types";

export type Receipts = Pick<
  Schemas["ConversationState"],
  | "lastDeliveredSequence"
  | "lastReadSequence"
  | "deliveredToAllSequence"
  | "readByAllSequence"
  | "firstSharedSequence"
>;

/** What this device knows about a conversation. */
export interface ConversationRecord {
  id: string;
  /** The server's last full description. Its counters may be older than the fields below. */
  snapshot: Omit<ServerConversation, "lastMessage">;
  /** A snapshot below this revision has a title, members or unread count that has since changed. */
  minSnapshotRevision: number;
  /** Every change up to this revision has been applied to the stored range. */
  cursor: number;
  /** The highest revision that the server has mentioned. */
  latestRevision: number;
  /** The bounds of the contiguous range of stored messages. */
  oldestSequence: number;
  newestSequence: number;
  lastMessage: ServerMessage | null;
  unreadCount: number;
  /** The user is no longer a member. */
  isReadOnly: boolean;

  // As the server has confirmed them.
  receipts: Receipts;
  settings: ConversationSettings & { settingsRevision: number };
  confirmedFirstVisibleSequence: number;

  // Including the changes that this device has yet to send.
  lastReadSequence: number;
  pendingSettings: Partial<ConversationSettings> | null;
  firstVisibleSequence: number;
}

export function getSettings({
  settings,
  pendingSettings,
}: ConversationRecord): ConversationSettings {
  return { ...settings, ...pendingSettings };
}

export function hasOlderHistory(record: ConversationRecord): boolean {
  return (
    !record.isReadOnly && record.oldestSequence > record.firstVisibleSequence
  );
}

export function hasAllUnreadMessages(record: ConversationRecord): boolean {
  return (
    record.oldestSequence <=
    Math.max(record.lastReadSequence + 1, record.firstVisibleSequence)
  );
}

/** Whether the server has changes, or an unread count, that this device cannot derive. */
export function isOutdated(record: ConversationRecord): boolean {
  const { snapshot } = record;
  const isUnreadCountOutdated =
    !hasAllUnreadMessages(record) &&
    (record.receipts.lastReadSequence > snapshot.lastReadSequence ||
      record.confirmedFirstVisibleSequence > snapshot.firstVisibleSequence);
  return (
    record.cursor < record.latestRevision ||
    snapshot.revision < record.minSnapshotRevision ||
    isUnreadCountOutdated
  );
}

export function hasPendingDeletion(record: ConversationRecord): boolean {
  return record.firstVisibleSequence > record.confirmedFirstVisibleSequence;
}

export function getPendingReceipt({
  receipts,
  lastReadSequence,
  newestSequence,
  unreadCount,
}: ConversationRecord): {
  event: "message:read" | "message:delivered";
  sequence: number;
} | null {
  if (lastReadSequence > receipts.lastReadSequence) {
    return { event: "message:read", sequence: lastReadSequence };
  }
  // A read receipt implies delivery, and the user's own messages need no receipt.
  if (unreadCount > 0 && newestSequence > receipts.lastDeliveredSequence) {
    return { event: "message:delivered", sequence: newestSequence };
  }
  return null;
}
