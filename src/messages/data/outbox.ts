import { ApiError, type ApiErrorCode, hasErrorCode } from "../../api/ApiError";
import { emitEvent } from "../../api/socket";
import type { Transaction } from "../../database/Database";
import { applyMessage } from "../../sync/changes";
import { logUnexpectedError } from "../../sync/logUnexpectedError";
import type { SyncContext } from "../../sync/syncContext";
import { type OutboxAttachment, uploadAttachment } from "./attachments";
import {
  appendOutboxEntry,
  type OutboxEntry,
  type OutgoingMessage,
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
  { request, expectedFields, attachment }: OutgoingMessage,
): void {
  const entry: OutboxEntry = {
    request,
    expectedFields,
    attachment,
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
    await advanceEntry(context, entry);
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

function advanceEntry(context: SyncContext, entry: OutboxEntry): Promise<void> {
  if (Date.now() - entry.queuedAtMs >= MAX_OUTBOX_AGE_MS) {
    return failEntry(context, entry, null);
  }
  if (entry.attachment && !entry.request.mediaKey) {
    return uploadEntry(context, entry, entry.attachment);
  }
  return sendEntry(context, entry);
}

/** Only a lost connection repeats an upload by itself, because each attempt costs the user data. */
async function uploadEntry(
  context: SyncContext,
  entry: OutboxEntry,
  attachment: OutboxAttachment,
): Promise<void> {
  const { attachmentUploader } = context;
  if (!attachmentUploader) {
    throw new Error(
      `Message id=${entry.request.id} needs an attachmentUploader`,
    );
  }
  try {
    const mediaKey = await uploadAttachment(
      attachmentUploader,
      attachment,
      entry.request,
    );
    await saveEntry(context, {
      ...entry,
      request: { ...entry.request, mediaKey },
    });
  } catch (error) {
    if (hasErrorCode(error, "offline")) {
      throw error;
    }
    logUnexpectedError(error);
    await failEntry(
      context,
      entry,
      error instanceof ApiError ? error.code : "internal_error",
    );
  }
}

async function sendEntry(
  context: SyncContext,
  entry: OutboxEntry,
): Promise<void> {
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
  context: SyncContext,
  entry: OutboxEntry,
  errorCode: ApiErrorCode | null,
): Promise<void> {
  return saveEntry(context, { ...entry, status: "failed", errorCode });
}

/** Does nothing to an entry that has been discarded meanwhile. */
function saveEntry(
  { database }: SyncContext,
  entry: OutboxEntry,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await updateOutboxEntry(transaction, entry);
    transaction.runAfterCommit(() => replaceOutboxEntry(entry));
  });
}
