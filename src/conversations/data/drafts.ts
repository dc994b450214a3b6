import { create } from "zustand";

import type { Transaction } from "../../database/Database";
import { truncatePreview } from "../../messages/text/truncatePreview";
import { getSyncContext, type SyncContext } from "../../sync/syncContext";
import { getRecord } from "./conversationStore";

/** Unsent composer text by conversation id. */
const useDraftStore = create<Record<string, string>>(() => ({}));

export function getDraft(conversationId: string): string {
  return useDraftStore.getState()[conversationId] ?? "";
}

export function useDraftPreview(conversationId: string): string {
  return useDraftStore((drafts) =>
    truncatePreview(drafts[conversationId] ?? ""),
  );
}

/** May be called on every keystroke: the queue coalesces the writes. */
export function saveDraft(conversationId: string, text: string): void {
  if (getRecord(conversationId) && text !== getDraft(conversationId)) {
    useDraftStore.setState({ [conversationId]: text });
    getSyncContext().draftQueue.schedule(conversationId);
  }
}

export function persistDraft(
  { database }: SyncContext,
  conversationId: string,
): Promise<void> {
  const text = getDraft(conversationId);
  return database.runTransaction((transaction) =>
    transaction.execute("UPDATE conversations SET draft = ? WHERE id = ?", [
      text,
      conversationId,
    ]),
  );
}

export async function restoreDrafts(transaction: Transaction): Promise<void> {
  const rows = await transaction.selectRows<{ id: string; draft: string }>(
    "SELECT id, draft FROM conversations WHERE draft != ''",
  );
  const storedDrafts = Object.fromEntries(
    rows.map(({ id, draft }) => [id, draft]),
  );
  transaction.runAfterCommit(() =>
    useDraftStore.setState((drafts) => ({ ...storedDrafts, ...drafts })),
  );
}

export function resetDraftStore(): void {
  useDraftStore.setState({}, true);
}
