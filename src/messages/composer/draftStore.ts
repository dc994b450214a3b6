import { create } from "zustand";

/** Unsent composer text by conversation id. */
const useDraftStore = create<Record<string, string>>(() => ({}));

export function useDraft(conversationId: string): string {
  return useDraftStore((drafts) => drafts[conversationId] ?? "");
}

export function setDraft(conversationId: string, text: string): void {
  useDraftStore.setState({ [conversationId]: text });
}

/** The session task that discards the account's drafts when its session ends. */
export function startDrafts(): () => void {
  return () => useDraftStore.setState({}, true);
}
