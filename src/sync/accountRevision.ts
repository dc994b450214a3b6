import { queryClient } from "../api/queryClient";
import { saveValue, selectValue } from "../database/keyValueTable";
import type { SyncContext } from "./syncContext";

const ACCOUNT_REVISION_KEY = "accountRevision";

/** Invalidates the "account" queries when `accountRevision` differs from the stored one. */
export function applyAccountRevision(
  { database }: SyncContext,
  accountRevision: number,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const value = String(accountRevision);
    if (value === (await selectValue(transaction, ACCOUNT_REVISION_KEY))) {
      return;
    }
    await saveValue(transaction, ACCOUNT_REVISION_KEY, value);
    transaction.runAfterCommit(
      () => void queryClient.invalidateQueries({ queryKey: ["account"] }),
    );
  });
}
