import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { hasOlderHistory } from "../../conversations/data/conversationRecord";
import { useConversationStore } from "../../conversations/data/conversationStore";
import type { LoadState } from "../../sync/LoadState";
import { MessageWindow } from "./MessageWindow";
import { useOutboxStore } from "./outboxStore";
import { toSentMessage, toUnsentMessage } from "./toMessage";
import type { Message } from "./types";

export interface MessageHistory {
  /** In the server's order, oldest first, followed by the outbox. */
  messages: Message[];
  loadState: LoadState;
  hasOlder: boolean;
  olderLoadState: LoadState;
  /** Reads the next page from the database, or else from the server. Also retries either error state. */
  loadOlder: () => void;
}

export function useMessages(conversationId: string): MessageHistory {
  const record = useConversationStore((state) =>
    state.records.get(conversationId),
  );
  const outboxEntries = useOutboxStore(
    useShallow(({ entries }) =>
      entries.filter(
        (entry) => entry.request.conversationId === conversationId,
      ),
    ),
  );
  const messageWindow = useMemo(
    () => new MessageWindow(conversationId),
    [conversationId],
  );
  const {
    messages: sentMessages,
    hasOlderStored,
    loadState,
    olderLoadState,
  } = useStore(messageWindow.store);

  const isStored = record !== undefined;
  useEffect(
    () => (isStored ? messageWindow.open() : undefined),
    [isStored, messageWindow],
  );

  const receipts = record?.receipts;
  const messages = useMemo(
    () =>
      receipts
        ? [
            ...sentMessages.map((message) => toSentMessage(message, receipts)),
            ...outboxEntries.map(toUnsentMessage),
          ]
        : [],
    [sentMessages, outboxEntries, receipts],
  );

  return {
    messages,
    loadState,
    hasOlder:
      isStored &&
      loadState === "ready" &&
      (hasOlderStored || hasOlderHistory(record)),
    olderLoadState,
    loadOlder: messageWindow.loadOlder,
  };
}
