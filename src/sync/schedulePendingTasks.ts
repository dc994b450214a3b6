import {
  type ConversationRecord,
  getPendingReceipt,
  hasOlderHistory,
  hasPendingDeletion,
  isOutdated,
} from "../conversations/data/conversationRecord";
import type { SyncContext } from "./syncContext";

/** Schedules a request for whatever `record` shows that this device or the server lacks. */
export function schedulePendingTasks(
  context: SyncContext,
  record: ConversationRecord,
): void {
  if (record.isReadOnly) {
    return;
  }
  if (isOutdated(record)) {
    context.changesQueue.schedule(record.id);
  }
  if (getPendingReceipt(record)) {
    context.receiptQueue.schedule(record.id);
  }
  if (record.pendingSettings || hasPendingDeletion(record)) {
    context.settingsQueue.schedule(record.id);
  }
  if (!record.lastMessage && hasOlderHistory(record)) {
    context.historyQueue.schedule();
  }
}
