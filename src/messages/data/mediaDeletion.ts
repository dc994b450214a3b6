import type { Transaction } from "../../database/Database";
import type { ServerMessage } from "./types";

const listeners = new Set<(mediaKey: string) => void>();

/** Calls `listener` with the attachment of each stored message that is deleted. */
export function subscribeToMediaDeletion(
  listener: (mediaKey: string) => void,
): () => void {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

/** Must run before `messages` are saved, because a deleted message no longer names its media. */
export async function publishMediaDeletions(
  transaction: Transaction,
  messages: ServerMessage[],
): Promise<void> {
  const deletedIds = messages
    .filter((message) => message.deletedForAll || message.deletedForMe)
    .map(({ id }) => id);
  if (deletedIds.length === 0) {
    return;
  }
  const storedMessages = await transaction.selectDocuments<ServerMessage>(
    `SELECT data FROM messages WHERE id IN (${deletedIds.map(() => "?").join(", ")})`,
    deletedIds,
  );
  transaction.runAfterCommit(() => {
    for (const { kind, mediaKey } of storedMessages) {
      // A sticker also belongs to its pack.
      if (mediaKey && kind !== "sticker") {
        listeners.forEach((listener) => listener(mediaKey));
      }
    }
  });
}
