import { subscribeToConnect } from "../api/connectionStore";
import { subscribeToEvent } from "../api/socket";
import { resetConversationStore } from "../conversations/data/conversationStore";
import { persistDraft, resetDraftStore } from "../conversations/data/drafts";
import { drainOutbox } from "../messages/data/outbox";
import { resetOutboxStore } from "../messages/data/outboxStore";
import type { AppLifecycle } from "../services/AppLifecycle";
import { applyAccountRevision } from "./accountRevision";
import { applyMessage, fetchChanges } from "./changes";
import { fetchLatestPages } from "./history";
import { logUnexpectedError } from "./logUnexpectedError";
import { applyReceipt, sendReceipt } from "./receipts";
import { syncAccount } from "./syncAccount";
import { setSyncContext, type SyncContext } from "./syncContext";
import { TaskQueue } from "./TaskQueue";

export const SYNC_INTERVAL_MS = 30_000;

type Account = Pick<SyncContext, "userId" | "database" | "generateId">;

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
  const unsubscribeFunctions = [
    ...subscribeToServerEvents(context),
    appLifecycle.subscribe(syncIfForeground),
    subscribeToConnect(() => {
      context.outboxQueue.retryFailedTasks();
      context.accountQueue.schedule();
    }),
  ];

  setSyncContext(context);
  context.accountQueue.schedule();

  return () => {
    abortController.abort();
    clearInterval(syncInterval);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    resetConversationStore();
    resetDraftStore();
    resetOutboxStore();
    setSyncContext(null);
  };
}

function createSyncContext(account: Account, signal: AbortSignal): SyncContext {
  const context: SyncContext = {
    ...account,
    signal,
    accountQueue: new TaskQueue(() => syncAccount(context), signal),
    historyQueue: new TaskQueue(() => fetchLatestPages(context), signal),
    changesQueue: new TaskQueue((id) => fetchChanges(context, id), signal),
    draftQueue: new TaskQueue((id) => persistDraft(context, id), signal),
    outboxQueue: new TaskQueue((id) => drainOutbox(context, id), signal),
    receiptQueue: new TaskQueue((id) => sendReceipt(context, id), signal),
  };
  return context;
}

/** An event that fails to apply is equivalent to a lost one: the next `GET /sync` repairs it. */
function subscribeToServerEvents(context: SyncContext): (() => void)[] {
  return [
    subscribeToEvent("message:new", (message) => {
      applyMessage(context, message).catch(logUnexpectedError);
    }),
    subscribeToEvent("message:status", (receipt) => {
      applyReceipt(context, receipt).catch(logUnexpectedError);
    }),
    subscribeToEvent("account:changed", ({ accountRevision }) => {
      applyAccountRevision(context, accountRevision).catch(logUnexpectedError);
    }),
  ];
}
