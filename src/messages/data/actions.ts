import { logUnexpectedError } from "../../sync/logUnexpectedError";
import { getSyncContext } from "../../sync/syncContext";
import { enqueueMessage } from "./outbox";
import { getOutboxEntry, removeOutboxEntries } from "./outboxStore";
import { deleteOutboxEntries } from "./outboxTable";
import type { MessageContent } from "./types";

/** The message is in `useMessages` when this returns. */
export function sendMessage(
  conversationId: string,
  content: MessageContent,
): void {
  const context = getSyncContext();
  enqueueMessage(context, {
    ...content,
    id: context.generateId(),
    conversationId,
  });
}

/** Keeps the id, so the server stores one copy even if an earlier attempt reached it. */
export function retryMessage(messageId: string): void {
  const entry = getOutboxEntry(messageId);
  if (entry?.status === "failed") {
    enqueueMessage(getSyncContext(), entry.request);
  }
}

export function discardMessage(messageId: string): void {
  if (getOutboxEntry(messageId)?.status !== "failed") {
    return;
  }
  const { database } = getSyncContext();
  removeOutboxEntries([messageId]);
  database
    .runTransaction((transaction) =>
      deleteOutboxEntries(transaction, [messageId]),
    )
    .catch(logUnexpectedError);
}
