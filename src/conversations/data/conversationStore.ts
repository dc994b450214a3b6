import { replaceEqualDeep } from "@tanstack/react-query";
import { create } from "zustand";

import type { LoadState } from "../../sync/LoadState";
import type { ConversationRecord } from "./conversationRecord";
import { applyLatestProfiles, getLatestProfile } from "./profiles";

interface ConversationStoreState {
  records: ReadonlyMap<string, ConversationRecord>;
  loadState: LoadState;
}

/** Mirrors the committed rows of the `conversations` table, with the latest profiles. */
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
    const { id, snapshot, lastMessage } = record;
    records.set(
      id,
      replaceEqualDeep(records.get(id), {
        ...record,
        snapshot: { ...snapshot, peers: snapshot.peers.map(getLatestProfile) },
        lastMessage: lastMessage && applyLatestProfiles(lastMessage),
      }),
    );
  }
  useConversationStore.setState({ records });
}

export function refreshRecordProfiles(): void {
  publishRecords([...useConversationStore.getState().records.values()]);
}

export function resetConversationStore(): void {
  useConversationStore.setState(useConversationStore.getInitialState());
}
