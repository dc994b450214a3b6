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

export function deleteOutboxEntries(
  transaction: Transaction,
  messageIds: string[],
): Promise<void> {
  return transaction.execute(
    "DELETE FROM outbox WHERE id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(messageIds)],
  );
}
