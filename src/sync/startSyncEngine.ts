import { subscribeToConnect } from "../api/connectionStore";
import {
  refreshRecordProfiles,
  resetConversationStore,
} from "../conversations/data/conversationStore";
import { persistDraft, resetDraftStore } from "../conversations/data/drafts";
import { resetPresenceStore } from "../conversations/data/presence";
import {
  resetProfiles,
  saveProfiles,
  subscribeToProfiles,
} from "../conversations/data/profiles";
import { resetTypingStore } from "../conversations/data/typing";
import { abortAllUploads } from "../messages/data/attachments";
import { drainOutbox } from "../messages/data/outbox";
import { resetOutboxStore } from "../messages/data/outboxStore";
import type { AppLifecycle } from "../services/AppLifecycle";
import { combineCleanups } from "../services/combineCleanups";
import { fetchChanges } from "./changes";
import { prefetchHistory } from "./history";
import { logUnexpectedError } from "./logUnexpectedError";
import { sendReceipt } from "./receipts";
import { subscribeToServerEvents } from "./serverEvents";
import { sendPendingSettings } from "./settings";
import { syncAccount } from "./syncAccount";
import { setSyncContext, type SyncContext } from "./syncContext";
import { TaskQueue } from "./TaskQueue";

export const SYNC_INTERVAL_MS = 30_000;
/** High enough that slow uploads never delay another conversation. */
const MAX_SENDING_CONVERSATION_COUNT = 100;

type Account = Pick<
  SyncContext,
  "user" | "database" | "generateId" | "attachmentUploader"
>;

/** Keeps the account's database and the server consistent until the returned function is called. */
export function startSyncEngine(
  account: Account,
  appLifecycle: AppLifecycle,
): () => void {
  const abortController = new AbortController();
  const context = createSyncContext(account, abortController.signal);
  const syncIfForeground = () => {
    if (appLifecycle.isForeground()) {
      context.accountQueue.schedule();
    }
  };
  const syncInterval = setInterval(syncIfForeground, SYNC_INTERVAL_MS);
  const unsubscribe = combineCleanups([
    ...subscribeToServerEvents(context),
    appLifecycle.subscribe(syncIfForeground),
    subscribeToConnect(() => {
      context.outboxQueue.retryFailedTasks();
      context.accountQueue.schedule();
    }),
    subscribeToProfiles((profiles) => {
      refreshRecordProfiles();
      context.database
        .runTransaction((transaction) => saveProfiles(transaction, profiles))
        .catch(logUnexpectedError);
    }),
  ]);

  setSyncContext(context);
  context.accountQueue.schedule();

  return () => {
    abortController.abort();
    abortAllUploads();
    clearInterval(syncInterval);
    unsubscribe();
    resetConversationStore();
    resetDraftStore();
    resetOutboxStore();
    resetPresenceStore();
    resetProfiles();
    resetTypingStore();
    setSyncContext(null);
  };
}

export function createSyncContext(
  account: Account,
  signal: AbortSignal,
): SyncContext {
  const context: SyncContext = {
    ...account,
    signal,
    accountQueue: new TaskQueue(() => syncAccount(context), signal),
    historyQueue: new TaskQueue(() => prefetchHistory(context), signal),
    changesQueue: new TaskQueue((id) => fetchChanges(context, id), signal),
    draftQueue: new TaskQueue((id) => persistDraft(context, id), signal),
    outboxQueue: new TaskQueue(
      (id) => drainOutbox(context, id),
      signal,
      MAX_SENDING_CONVERSATION_COUNT,
    ),
    receiptQueue: new TaskQueue((id) => sendReceipt(context, id), signal),
    settingsQueue: new TaskQueue(
      (id) => sendPendingSettings(context, id),
      signal,
    ),
  };
  return context;
}
