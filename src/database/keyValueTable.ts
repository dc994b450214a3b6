import type { Transaction } from "./Database";

export async function selectValue(
  transaction: Transaction,
  key: string,
): Promise<string | null> {
  const [row] = await transaction.selectRows<{ value: string }>(
    "SELECT value FROM key_values WHERE key = ?",
    [key],
  );
  return row?.value ?? null;
}

export function saveValue(
  transaction: Transaction,
  key: string,
  value: string,
): Promise<void> {
  return transaction.execute(
    "INSERT OR REPLACE INTO key_values (key, value) VALUES (?, ?)",
    [key, value],
  );
}

export function deleteValue(
  transaction: Transaction,
  key: string,
): Promise<void> {
  return transaction.execute("DELETE FROM key_values WHERE key = ?", [key]);
}
