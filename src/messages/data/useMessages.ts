import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { hasOlderHistory } from "../../conversations/data/conversationRecord";
import { useConversationStore } from "../../conversations/data/conversationStore";
import type { LoadState } from "../../sync/LoadState";
import { LATEST_SEQUENCE } from "./messagePages";
import { MessageWindow } from "./MessageWindow";
import { useOutboxStore } from "./outboxStore";
import { applyPendingChanges, usePendingChangeStore } from "./pendingChanges";
import { toSentMessage, toUnsentMessage } from "./toMessage";
import type { Message } from "./types";

export interface MessageHistory {
  /** In the server's order, oldest first. The outbox follows, unless `hasNewer`. */
  messages: Message[];
  loadState: LoadState;
  /** As of the moment when the conversation was opened. */
  firstUnreadSequence: number | null;
  /** Changes when a jump replaces `messages` rather than extending them. */
  windowKey: number;
  /** False once the user has jumped elsewhere. */
  startsAtUnread: boolean;
  /** The message to open at is still downloading, and `messages` holds later ones. */
  isInitialJumpPending: boolean;
  /** Keeps the present position when that download ends. */
  cancelInitialJump: () => void;
  hasOlder: boolean;
  olderLoadState: LoadState;
  /** Reads the next page from the database, or else from the server. Also retries either error state. */
  loadOlderPage: () => void;
  hasNewer: boolean;
  loadNewerPage: () => void;
  /** Resolves with false if the user has deleted the message. Rejects if the history could not be fetched. */
  jumpToMessage: (sequence: number) => Promise<boolean>;
  jumpToLatest: () => Promise<void>;
}

/** Opens around `initialSequence`, or else the first unread message, or else at the latest. */
export function useMessages(
  conversationId: string,
  initialSequence?: number,
): MessageHistory {
  const record = useConversationStore((state) =>
    state.records.get(conversationId),
  );
  const messageWindow = useMemo(
    () => new MessageWindow(conversationId, initialSequence),
    [conversationId, initialSequence],
  );
  const {
    messages: storedMessages,
    minSequence,
    maxSequence,
    ...windowState
  } = useStore(messageWindow.store);
  const hasNewer = maxSequence < LATEST_SEQUENCE;
  const pendingChanges = usePendingChangeStore((state) => state.changes);
  const outboxEntries = useOutboxStore(
    useShallow(({ entries }) =>
      hasNewer
        ? []
        : entries.filter(
            (entry) => entry.request.conversationId === conversationId,
          ),
    ),
  );

  // Deleting the conversation or rejoining it drops stored messages, which reopens the window.
  const firstVisibleSequence = record?.firstVisibleSequence;
  useEffect(
    () =>
      firstVisibleSequence === undefined ? undefined : messageWindow.open(),
    [firstVisibleSequence, messageWindow],
  );

  const receipts = record?.receipts;
  const messages = useMemo(
    () =>
      receipts
        ? [
            ...applyPendingChanges(storedMessages, pendingChanges).map(
              (message) => toSentMessage(message, receipts),
            ),
            ...outboxEntries.map(toUnsentMessage),
          ]
        : [],
    [storedMessages, pendingChanges, outboxEntries, receipts],
  );

  return {
    ...windowState,
    messages,
    hasOlder:
      record !== undefined &&
      windowState.loadState === "ready" &&
      (minSequence > 0 || hasOlderHistory(record)),
    hasNewer,
    cancelInitialJump: messageWindow.cancelInitialJump,
    loadOlderPage: messageWindow.loadOlderPage,
    loadNewerPage: messageWindow.loadNewerPage,
    jumpToMessage: messageWindow.jumpToMessage,
    jumpToLatest: messageWindow.jumpToLatest,
  };
}
