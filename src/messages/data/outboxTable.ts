import type { Transaction } from "../../database/Database";
import type { OutboxEntry } from "./outboxStore";

export function selectOutboxEntries(
  transaction: Transaction,
): Promise<OutboxEntry[]> {
  return transaction.selectDocuments(
    "SELECT data FROM outbox ORDER BY position",
  );
}

/** An entry that is already stored moves to the end. */
export function insertOutboxEntry(
  transaction: Transaction,
  entry: OutboxEntry,
): Promise<void> {
  return transaction.execute(
    "INSERT OR REPLACE INTO outbox (id, data) VALUES (?, ?)",
    [entry.request.id, JSON.stringify(entry)],
  );
}

export function updateOutboxEntry(
  transaction: Transaction,
  entry: OutboxEntry,
): Promise<void> {
  return transaction.execute("UPDATE outbox SET data = ? WHERE id = ?", [
    JSON.stringify(entry),
    entry.request.id,
  ]);
}

/** Returns the deleted entries. */
export function deleteOutboxEntries(
  transaction: Transaction,
  messageIds: string[],
): Promise<OutboxEntry[]> {
  return transaction.selectDocuments(
    "DELETE FROM outbox WHERE id IN (SELECT value FROM json_each(?)) RETURNING data",
    [JSON.stringify(messageIds)],
  );
}
