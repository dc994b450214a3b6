import { create } from "zustand";

import type { ApiErrorCode } from "../../api/ApiError";
import type { Schemas } from "../../api/types";
import type { OutboxAttachment } from "./attachments";
import type { ServerMessage } from "./types";

export interface OutgoingMessage {
  request: Schemas["SendMessageRequest"];
  /** What the server will add to the request, for drawing the message until then. */
  expectedFields: Partial<ServerMessage>;
  /** Uploading it sets `request.mediaKey`. */
  attachment?: OutboxAttachment;
}

export interface OutboxEntry extends OutgoingMessage {
  queuedAtMs: number;
  status: "sending" | "failed";
  errorCode: ApiErrorCode | null;
}

/** Entries in sending order. The store changes before the table, so a bubble never waits for I/O. */
export const useOutboxStore = create<{ entries: OutboxEntry[] }>(() => ({
  entries: [],
}));

export function getOutboxEntry(messageId: string): OutboxEntry | undefined {
  return useOutboxStore
    .getState()
    .entries.find((entry) => entry.request.id === messageId);
}

export function appendOutboxEntry(entry: OutboxEntry): void {
  useOutboxStore.setState(({ entries }) => ({
    entries: [
      ...entries.filter(({ request }) => request.id !== entry.request.id),
      entry,
    ],
  }));
}

export function prependOutboxEntries(olderEntries: OutboxEntry[]): void {
  const missingEntries = olderEntries.filter(
    ({ request }) => !getOutboxEntry(request.id),
  );
  useOutboxStore.setState(({ entries }) => ({
    entries: [...missingEntries, ...entries],
  }));
}

export function replaceOutboxEntry(entry: OutboxEntry): void {
  useOutboxStore.setState(({ entries }) => ({
    entries: entries.map((storedEntry) =>
      storedEntry.request.id === entry.request.id ? entry : storedEntry,
    ),
  }));
}

export function removeOutboxEntries(messageIds: string[]): void {
  const { entries } = useOutboxStore.getState();
  const remainingEntries = entries.filter(
    ({ request }) => !messageIds.includes(request.id),
  );
  if (remainingEntries.length < entries.length) {
    useOutboxStore.setState({ entries: remainingEntries });
  }
}

export function resetOutboxStore(): void {
  useOutboxStore.setState(useOutboxStore.getInitialState());
}
