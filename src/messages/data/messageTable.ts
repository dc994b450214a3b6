import type { Transaction } from "../../database/Database";
import type { ServerMessage } from "./types";

interface MessagePageQuery {
  conversationId: string;
  beforeSequence?: number;
  limit: number;
}

interface IncomingMessageQuery {
  conversationId: string;
  userId: string;
  minSequence: number;
  maxSequence: number;
}

/** Returns the newest `limit` messages below `beforeSequence`, newest first. */
export function selectMessages(
  transaction: Transaction,
  {
    conversationId,
    beforeSequence = Number.MAX_SAFE_INTEGER,
    limit,
  }: MessagePageQuery,
): Promise<ServerMessage[]> {
  return transaction.selectDocuments(
    `SELECT data FROM messages
     WHERE conversation_id = ? AND sequence < ?
     ORDER BY sequence DESC
     LIMIT ?`,
    [conversationId, beforeSequence, limit],
  );
}

export async function countIncomingMessages(
  transaction: Transaction,
  { conversationId, userId, minSequence, maxSequence }: IncomingMessageQuery,
): Promise<number> {
  const [row] = await transaction.selectRows<{ count: number }>(
    `SELECT count(*) AS count FROM messages
     WHERE conversation_id = ? AND sequence BETWEEN ? AND ? AND sender_id != ?`,
    [conversationId, minSequence, maxSequence, userId],
  );
  return row?.count ?? 0;
}

/** Saves the messages that are newer than their stored copy, and returns those. */
export function saveMessages(
  transaction: Transaction,
  messages: ServerMessage[],
): Promise<ServerMessage[]> {
  // SQLite needs the WHERE clause to parse an upsert that follows a SELECT.
  return transaction.selectDocuments(
    `INSERT INTO messages (id, conversation_id, sender_id, sequence, revision, data)
     SELECT value ->> 'id', value ->> 'conversationId', value ->> 'senderId',
       value ->> 'sequence', value ->> 'revision', value
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET revision = excluded.revision, data = excluded.data
       WHERE excluded.revision > messages.revision
     RETURNING data`,
    [JSON.stringify(messages)],
  );
}
