import { ApiError, type ApiErrorCode } from "../../api/ApiError";
import { emitEvent } from "../../api/socket";
import type { Transaction } from "../../database/Database";
import { applyMessage } from "../../sync/changes";
import { logUnexpectedError } from "../../sync/logUnexpectedError";
import type { SyncContext } from "../../sync/syncContext";
import {
  appendOutboxEntry,
  type OutboxEntry,
  prependOutboxEntries,
  replaceOutboxEntry,
  useOutboxStore,
} from "./outboxStore";
import {
  insertOutboxEntry,
  selectOutboxEntries,
  updateOutboxEntry,
} from "./outboxTable";

export const MAX_OUTBOX_AGE_MS = 24 * 60 * 60 * 1000;

/** These say nothing about the message itself. Any other code fails it at once. */
const TRANSIENT_ERROR_CODES: ApiErrorCode[] = [
  "offline",
  "internal_error",
  "rate_limited",
  "server_busy",
  "unauthorized",
];

/** Resumes the stored entries, ahead of any that exist only in memory. */
export async function restoreOutbox(
  { outboxQueue }: SyncContext,
  transaction: Transaction,
): Promise<void> {
  const storedEntries = await selectOutboxEntries(transaction);
  transaction.runAfterCommit(() => {
    prependOutboxEntries(storedEntries);
    storedEntries.forEach(({ request }) =>
      outboxQueue.schedule(request.conversationId),
    );
  });
}

export function enqueueMessage(
  { database, outboxQueue }: SyncContext,
  request: OutboxEntry["request"],
): void {
  const entry: OutboxEntry = {
    request,
    queuedAtMs: Date.now(),
    status: "sending",
    errorCode: null,
  };
  appendOutboxEntry(entry);
  // If the insert fails, as on a full disk, the message is still sent from memory.
  void database
    .runTransaction((transaction) => insertOutboxEntry(transaction, entry))
    .catch(logUnexpectedError)
    .then(() => outboxQueue.schedule(request.conversationId));
}

/** Sends a conversation's messages in order. Rejects at the first transient failure. */
export async function drainOutbox(
  context: SyncContext,
  conversationId: string,
): Promise<void> {
  let entry = getNextEntry(conversationId);
  while (entry && !context.signal.aborted) {
    await sendEntry(context, entry);
    entry = getNextEntry(conversationId);
  }
}

function getNextEntry(conversationId: string): OutboxEntry | undefined {
  return useOutboxStore
    .getState()
    .entries.find(
      ({ request, status }) =>
        request.conversationId === conversationId && status === "sending",
    );
}

async function sendEntry(
  context: SyncContext,
  entry: OutboxEntry,
): Promise<void> {
  if (Date.now() - entry.queuedAtMs >= MAX_OUTBOX_AGE_MS) {
    await failEntry(context, entry, null);
    return;
  }
  try {
    await applyMessage(context, await emitEvent("message:send", entry.request));
  } catch (error) {
    if (!isRejection(error)) {
      throw error;
    }
    await failEntry(context, entry, error.code);
  }
}

function isRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && !TRANSIENT_ERROR_CODES.includes(error.code)
  );
}

function failEntry(
  { database }: SyncContext,
  entry: OutboxEntry,
  errorCode: ApiErrorCode | null,
): Promise<void> {
  const failedEntry: OutboxEntry = { ...entry, status: "failed", errorCode };
  return database.runTransaction(async (transaction) => {
    await updateOutboxEntry(transaction, failedEntry);
    transaction.runAfterCommit(() => replaceOutboxEntry(failedEntry));
  });
}
