import type { Transaction } from "../../database/Database";
import { normalizeSearchText } from "../../i18n/search";
import type { ServerMessage } from "./types";

/** Both bounds are inclusive. */
interface MessageRange {
  conversationId: string;
  minSequence?: number;
  maxSequence?: number;
}

interface MessagePageQuery extends MessageRange {
  order: "ASC" | "DESC";
  limit: number;
}

const RANGE_CONDITION = "conversation_id = ? AND sequence BETWEEN ? AND ?";

function getRangeParameters({
  conversationId,
  minSequence = 0,
  maxSequence = Number.MAX_SAFE_INTEGER,
}: MessageRange): (string | number)[] {
  return [conversationId, minSequence, maxSequence];
}

export function selectMessages(
  transaction: Transaction,
  query: MessagePageQuery,
): Promise<ServerMessage[]> {
  return transaction.selectDocuments(
    `SELECT data FROM messages
     WHERE ${RANGE_CONDITION} AND NOT is_deleted_for_me
     ORDER BY sequence ${query.order}
     LIMIT ?`,
    [...getRangeParameters(query), query.limit],
  );
}

export async function selectMessage(
  transaction: Transaction,
  conversationId: string,
  sequence: number,
): Promise<ServerMessage | undefined> {
  const [message] = await selectMessages(transaction, {
    conversationId,
    minSequence: sequence,
    maxSequence: sequence,
    order: "ASC",
    limit: 1,
  });
  return message;
}

interface MessageKindQuery {
  conversationId: string;
  kinds: ServerMessage["kind"][];
  centerSequence: number;
  limit: number;
}

/** Returns the `limit` messages of `kinds` that are closest to `centerSequence`, newest first. */
export function selectMessagesOfKinds(
  transaction: Transaction,
  { conversationId, kinds, centerSequence, limit }: MessageKindQuery,
): Promise<ServerMessage[]> {
  return transaction.selectDocuments(
    `SELECT data FROM (
       SELECT data, sequence FROM messages
       WHERE conversation_id = ? AND data ->> '$.kind' IN (${kinds.map(() => "?").join(", ")})
       ORDER BY abs(sequence - ?)
       LIMIT ?
     ) ORDER BY sequence DESC`,
    [conversationId, ...kinds, centerSequence, limit],
  );
}

export async function selectUnreadSummary(
  transaction: Transaction,
  range: MessageRange,
): Promise<{ count: number; firstSequence: number | null }> {
  const [summary] = await transaction.selectRows<{
    count: number;
    firstSequence: number | null;
  }>(
    `SELECT count(*) AS count, min(sequence) AS firstSequence FROM messages
     WHERE ${RANGE_CONDITION} AND counts_as_unread`,
    getRangeParameters(range),
  );
  return summary ?? { count: 0, firstSequence: null };
}

/**
 * Returns the newest messages that contain all of the normalized `terms`. Substring matching needs
 * no word boundaries, which Chinese, Japanese and Thai text lacks.
 */
export async function searchMessages(
  transaction: Transaction,
  terms: string[],
  limit: number,
): Promise<ServerMessage[]> {
  if (terms.length === 0) {
    return [];
  }
  return transaction.selectDocuments(
    `SELECT data FROM messages
     WHERE ${terms.map(() => "instr(search_text, ?)").join(" AND ")}
     ORDER BY created_at_ms DESC
     LIMIT ?`,
    [...terms, limit],
  );
}

/** Saves the messages that are newer than their stored copy, and returns those. */
export async function saveMessages(
  transaction: Transaction,
  messages: ServerMessage[],
  currentUserId: string,
): Promise<ServerMessage[]> {
  if (messages.length === 0) {
    return [];
  }
  const rows = messages.map((message) => [
    message.id,
    message.conversationId,
    message.sequence,
    message.revision,
    Date.parse(message.createdAt),
    Number(message.countsAsUnread && message.senderId !== currentUserId),
    Number(message.deletedForMe),
    normalizeSearchText(message.body ?? ""),
    JSON.stringify(message),
  ]);
  const savedRows = await transaction.selectRows<{ id: string }>(
    `INSERT INTO messages (id, conversation_id, sequence, revision, created_at_ms,
       counts_as_unread, is_deleted_for_me, search_text, data)
     VALUES ${rows.map(() => "(?, ?, ?, ?, ?, ?, ?, ?, ?)").join(", ")}
     ON CONFLICT (id) DO UPDATE SET
       revision = excluded.revision,
       counts_as_unread = excluded.counts_as_unread,
       is_deleted_for_me = excluded.is_deleted_for_me,
       search_text = excluded.search_text,
       data = excluded.data
     WHERE excluded.revision > messages.revision
     RETURNING id`,
    rows.flat(),
  );
  const savedIds = new Set(savedRows.map((row) => row.id));
  return messages.filter((message) => savedIds.has(message.id));
}

/** Deletes the messages below `firstVisibleSequence`, and their text in the quotes of the rest. */
export async function deleteMessagesBefore(
  transaction: Transaction,
  conversationId: string,
  firstVisibleSequence: number,
): Promise<void> {
  const parameters = [conversationId, firstVisibleSequence];
  await transaction.execute(
    "DELETE FROM messages WHERE conversation_id = ? AND sequence < ?",
    parameters,
  );
  await transaction.execute(
    `UPDATE messages SET data = json_set(data, '$.quote', NULL)
     WHERE conversation_id = ? AND data ->> '$.quote.sequence' < ?`,
    parameters,
  );
}
