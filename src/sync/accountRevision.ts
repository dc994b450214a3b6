import { queryClient } from "../api/queryClient";
import type { Transaction } from "../database/Database";
import { saveValue, selectValue } from "../database/keyValueTable";
import type { SyncContext } from "./syncContext";

const ACCOUNT_REVISION_KEY = "accountRevision";

/** Returns null until the first synchronization has finished. */
export async function selectAccountRevision(
  transaction: Transaction,
): Promise<number | null> {
  const value = await selectValue(transaction, ACCOUNT_REVISION_KEY);
  return value === null ? null : Number(value);
}

/** Invalidates the "account" queries when `accountRevision` differs from the stored one. */
export function applyAccountRevision(
  { database }: SyncContext,
  accountRevision: number,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    if (accountRevision === (await selectAccountRevision(transaction))) {
      return;
    }
    await saveValue(transaction, ACCOUNT_REVISION_KEY, String(accountRevision));
    transaction.runAfterCommit(
      () => void queryClient.invalidateQueries({ queryKey: ["account"] }),
    );
  });
}
