// Server data may arrive repeated or out of order. No function here lets a stale input undo a newer one.
import type { Schemas } from "../../api/types";
import type { ServerMessage } from "../../messages/data/types";
import {
  type ConversationRecord,
  hasAllUnreadMessages,
  type Receipts,
} from "./conversationRecord";
import type { ServerConversation } from "./types";

type ConversationState = Schemas["ConversationState"];

const RECEIPT_FIELDS = [
  "lastDeliveredSequence",
  "lastReadSequence",
  "deliveredToAllSequence",
  "readByAllSequence",
  "firstSharedSequence",
] as const;

export function createRecord({
  lastMessage,
  ...snapshot
}: ServerConversation): ConversationRecord {
  return {
    id: snapshot.id,
    snapshot,
    minSnapshotRevision: snapshot.revision,
    cursor: snapshot.revision,
    latestRevision: snapshot.revision,
    oldestSequence: lastMessage?.sequence ?? snapshot.firstVisibleSequence,
    newestSequence: snapshot.lastSequence,
    lastMessage,
    unreadCount: snapshot.unreadCount,
    isReadOnly: false,
    receipts: {
      lastDeliveredSequence: snapshot.lastDeliveredSequence,
      lastReadSequence: snapshot.lastReadSequence,
      deliveredToAllSequence: snapshot.deliveredToAllSequence,
      readByAllSequence: snapshot.readByAllSequence,
      firstSharedSequence: snapshot.firstSharedSequence,
    },
    settings: extractSettings(snapshot),
    confirmedFirstVisibleSequence: snapshot.firstVisibleSequence,
    lastReadSequence: snapshot.lastReadSequence,
    pendingSettings: null,
    firstVisibleSequence: snapshot.firstVisibleSequence,
  };
}

export function mergeState(
  record: ConversationRecord,
  state: ConversationState,
): ConversationRecord {
  const hasNewerSettings =
    state.settingsRevision > record.settings.settingsRevision;
  return {
    ...truncateRange(mergeReceipts(record, state), state.firstVisibleSequence),
    latestRevision: Math.max(record.latestRevision, state.revision),
    isReadOnly: false,
    settings: hasNewerSettings ? extractSettings(state) : record.settings,
    confirmedFirstVisibleSequence: Math.max(
      record.confirmedFirstVisibleSequence,
      state.firstVisibleSequence,
    ),
  };
}

export function mergeSnapshot(
  record: ConversationRecord,
  { lastMessage, ...snapshot }: ServerConversation,
): ConversationRecord {
  const isStale = snapshot.revision < record.snapshot.revision;
  return {
    ...mergeState(record, snapshot),
    snapshot: isStale ? record.snapshot : snapshot,
  };
}

/** Only the next revision advances the cursor. A later one leaves the record outdated. */
export function mergeMessage(
  record: ConversationRecord,
  { revision, sequence, kind }: ServerMessage,
): ConversationRecord {
  if (revision <= record.cursor) {
    return record;
  }
  const mergedRecord = {
    ...record,
    latestRevision: Math.max(record.latestRevision, revision),
  };
  if (revision === record.cursor + 1) {
    mergedRecord.cursor = revision;
    mergedRecord.newestSequence = Math.max(record.newestSequence, sequence);
  }
  const affectsUnreadCount =
    !hasAllUnreadMessages(record) && sequence <= record.snapshot.lastSequence;
  if (kind === "system" || affectsUnreadCount) {
    mergedRecord.minSnapshotRevision = mergedRecord.latestRevision;
    // The user may have been added again. If not, the request for the snapshot reverts this.
    mergedRecord.isReadOnly = false;
  }
  return mergedRecord;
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
    ? mergedRecord.newestSequence
    : Math.max(mergedRecord.newestSequence, page.conversation.lastSequence);
  const cursor = Math.max(record.cursor, page.revision);
  return { ...mergedRecord, cursor, newestSequence };
}

export function mergeHistoryPage(
  record: ConversationRecord,
  { conversation, nextCursor }: Schemas["HistoryResponse"],
): ConversationRecord {
  const extendedRecord = {
    ...record,
    oldestSequence: Math.min(record.oldestSequence, Number(nextCursor ?? 0)),
    // Changes to these rows during the request were ignored as below the range. Fetch them again.
    cursor: Math.min(record.cursor, conversation.revision),
  };
  return mergeSnapshot(extendedRecord, conversation);
}

export function mergeReceipts(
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

/** Drops everything below `sequence`, after the user has deleted the conversation or rejoined it. */
export function truncateRange(
  record: ConversationRecord,
  sequence: number,
): ConversationRecord {
  const firstVisibleSequence = Math.max(record.firstVisibleSequence, sequence);
  return {
    ...record,
    firstVisibleSequence,
    oldestSequence: Math.max(record.oldestSequence, firstVisibleSequence),
    newestSequence: Math.max(record.newestSequence, firstVisibleSequence - 1),
  };
}

function extractSettings({
  settingsRevision,
  pinnedAt,
  muted,
  archived,
}: ConversationState): ConversationRecord["settings"] {
  return { settingsRevision, pinnedAt, muted, archived };
}
