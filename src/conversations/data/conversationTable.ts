import type { Transaction } from "../../database/Database";
import type { ConversationRecord } from "./conversationRecord";

export function selectRecords(
  transaction: Transaction,
): Promise<ConversationRecord[]> {
  return transaction.selectDocuments("SELECT data FROM conversations");
}

/** Enough of the top of the Chats list to fill a screen. */
export function selectTopRecords(
  transaction: Transaction,
): Promise<ConversationRecord[]> {
  return transaction.selectDocuments(
    `SELECT data FROM conversations
     ORDER BY data ->> '$.settings.pinnedAt' DESC, data ->> '$.lastMessage.createdAt' DESC
     LIMIT 50`,
  );
}

export async function selectRecord(
  transaction: Transaction,
  conversationId: string,
): Promise<ConversationRecord | undefined> {
  const [record] = await transaction.selectDocuments<ConversationRecord>(
    "SELECT data FROM conversations WHERE id = ?",
    [conversationId],
  );
  return record;
}

/** Skips the conversations that are already stored, and returns the inserted records. */
export function insertRecords(
  transaction: Transaction,
  records: ConversationRecord[],
): Promise<ConversationRecord[]> {
  return transaction.selectDocuments(
    `INSERT OR IGNORE INTO conversations (id, data)
     SELECT value ->> 'id', value FROM json_each(?)
     RETURNING data`,
    [JSON.stringify(records)],
  );
}

export function updateRecord(
  transaction: Transaction,
  record: ConversationRecord,
): Promise<void> {
  return transaction.execute("UPDATE conversations SET data = ? WHERE id = ?", [
    JSON.stringify(record),
    record.id,
  ]);
}
