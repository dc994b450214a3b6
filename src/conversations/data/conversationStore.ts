import { replaceEqualDeep } from "@tanstack/react-query";
import { create } from "zustand";

import type { LoadState } from "../../sync/LoadState";
import type { ConversationRecord } from "./conversationRecord";

interface ConversationStoreState {
  records: ReadonlyMap<string, ConversationRecord>;
  loadState: LoadState;
}

/** Mirrors the committed rows of the `conversations` table. */
export const useConversationStore = create<ConversationStoreState>(() => ({
  records: new Map(),
  loadState: "loading",
}));

export function getRecord(
  conversationId: string,
): ConversationRecord | undefined {
  return useConversationStore.getState().records.get(conversationId);
}

/** The unchanged parts of each record keep their identity. */
export function publishRecords(changedRecords: ConversationRecord[]): void {
  const records = new Map(useConversationStore.getState().records);
  for (const record of changedRecords) {
    records.set(record.id, replaceEqualDeep(records.get(record.id), record));
  }
  useConversationStore.setState({ records });
}

export function resetConversationStore(): void {
  useConversationStore.setState(useConversationStore.getInitialState());
}
