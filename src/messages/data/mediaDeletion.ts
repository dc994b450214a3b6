// These functions must run before the deletion, after which no row names the media.
import type { Transaction } from "../../database/Database";
import type { SqlParameters } from "../../services/DatabaseStorage";
import { createEmitter } from "../../sync/createEmitter";
import type { ServerMessage } from "./types";

const deletionEmitter = createEmitter<string>();

/** Calls its listener with the media key of each stored message that is deleted. */
export const subscribeToMediaDeletion = deletionEmitter.subscribe;

/** Publishes the media of the tombstones among `messages`. */
export async function publishMediaDeletions(
  transaction: Transaction,
  messages: ServerMessage[],
): Promise<void> {
  const deletedIds = messages
    .filter((message) => message.deletedForAll || message.deletedForMe)
    .map(({ id }) => id);
  if (deletedIds.length > 0) {
    await publishMediaKeys(
      transaction,
      "id IN (SELECT value FROM json_each(?))",
      [JSON.stringify(deletedIds)],
    );
  }
}

/** Publishes the media of the messages below `firstVisibleSequence`. */
export function publishMediaDeletionsBefore(
  transaction: Transaction,
  conversationId: string,
  firstVisibleSequence: number,
): Promise<void> {
  return publishMediaKeys(transaction, "conversation_id = ? AND sequence < ?", [
    conversationId,
    firstVisibleSequence,
  ]);
}

async function publishMediaKeys(
  transaction: Transaction,
  condition: string,
  parameters: SqlParameters,
): Promise<void> {
  // A sticker also belongs to its pack.
  const rows = await transaction.selectRows<{ mediaKey: string }>(
    `SELECT data ->> 'mediaKey' AS mediaKey FROM messages
     WHERE ${condition} AND mediaKey IS NOT NULL AND data ->> 'kind' != 'sticker'`,
    parameters,
  );
  transaction.runAfterCommit(() =>
    rows.forEach(({ mediaKey }) => deletionEmitter.publish(mediaKey)),
  );
}
