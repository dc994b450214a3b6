import { create } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { emitEvent } from "../../api/socket";
import type { Schemas } from "../../api/types";
import { logUnexpectedError } from "../../sync/logUnexpectedError";

const REPORT_INTERVAL_MS = 3_000;
const TYPING_EXPIRY_MS = 5_000;

interface TypingEntry {
  conversationId: string;
  user: Schemas["PublicUser"];
  expiryTimer: ReturnType<typeof setTimeout>;
}

const useTypingStore = create<{ entries: ReadonlyMap<string, TypingEntry> }>(
  () => ({ entries: new Map() }),
);
const reportTimesMs = new Map<string, number>();

export function useTypingUsers(
  conversationId: string,
): Schemas["PublicUser"][] {
  return useTypingStore(
    useShallow(({ entries }) =>
      [...entries.values()]
        .filter((entry) => entry.conversationId === conversationId)
        .map((entry) => entry.user),
    ),
  );
}

/** May be called on every keystroke. */
export function reportTyping(conversationId: string): void {
  if (
    Date.now() - (reportTimesMs.get(conversationId) ?? 0) >=
    REPORT_INTERVAL_MS
  ) {
    reportTimesMs.set(conversationId, Date.now());
    emitEvent("conversation:typing", { conversationId }).catch(
      logUnexpectedError,
    );
  }
}

export function addTypingUser(
  conversationId: string,
  user: Schemas["PublicUser"],
): void {
  const key = getEntryKey(conversationId, user.id);
  const { entries } = useTypingStore.getState();
  clearTimeout(entries.get(key)?.expiryTimer);
  const expiryTimer = setTimeout(
    () => removeTypingUser(conversationId, user.id),
    TYPING_EXPIRY_MS,
  );
  useTypingStore.setState({
    entries: new Map(entries).set(key, { conversationId, user, expiryTimer }),
  });
}

export function removeTypingUser(conversationId: string, userId: string): void {
  const key = getEntryKey(conversationId, userId);
  const entries = new Map(useTypingStore.getState().entries);
  clearTimeout(entries.get(key)?.expiryTimer);
  if (entries.delete(key)) {
    useTypingStore.setState({ entries });
  }
}

export function resetTypingStore(): void {
  reportTimesMs.clear();
  useTypingStore
    .getState()
    .entries.forEach(({ conversationId, user }) =>
      removeTypingUser(conversationId, user.id),
    );
}

function getEntryKey(conversationId: string, userId: string): string {
  return `${conversationId}:${userId}`;
}
