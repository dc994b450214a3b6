import { Mutex } from "async-mutex";
import { create } from "zustand";

import { applyMessage } from "../../sync/changes";
import { getSyncContext } from "../../sync/syncContext";
import type { ServerMessage } from "./types";

interface PendingChange {
  messageId: string;
  fields: Partial<ServerMessage>;
}

/** Edits, reactions and deletions that are shown but not yet confirmed. They never reach the database. */
export const usePendingChangeStore = create<{ changes: PendingChange[] }>(
  () => ({ changes: [] }),
);

// Two quick changes to one message must reach the server in the order that they were made.
const requestMutex = new Mutex();

/** Shows `change` at once, and withdraws it if `sendRequest` rejects. */
export async function submitChange(
  change: PendingChange,
  sendRequest: () => Promise<ServerMessage>,
): Promise<void> {
  const context = getSyncContext();
  usePendingChangeStore.setState(({ changes }) => ({
    changes: [...changes, change],
  }));
  try {
    await requestMutex.runExclusive(async () => {
      if (!context.signal.aborted) {
        await applyMessage(context, await sendRequest());
      }
    });
  } finally {
    usePendingChangeStore.setState(({ changes }) => ({
      changes: changes.filter((pendingChange) => pendingChange !== change),
    }));
  }
}

export function applyPendingChanges(
  messages: ServerMessage[],
  changes: PendingChange[],
): ServerMessage[] {
  return messages
    .map((message) =>
      changes
        .filter(({ messageId }) => messageId === message.id)
        .reduce((result, { fields }) => ({ ...result, ...fields }), message),
    )
    .filter((message) => !message.deletedForMe);
}
