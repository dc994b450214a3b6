import { createContext, useContext } from "react";

import type { OutboxAttachment } from "./data/attachments";
import type { MessageContent } from "./data/types";
import type { InteractionStore } from "./interactionStore";

/** Every row reads this value, so it holds nothing that changes when a message arrives. */
export interface ConversationContextValue {
  conversationId: string;
  isGroup: boolean;
  isAdmin: boolean;
  isReadOnly: boolean;
  /** The user has blocked the other member of this private conversation. */
  isPeerBlocked: boolean;
  allowsAutoDownload: boolean;
  interactionStore: InteractionStore;
  /** Scrolls to a message and highlights it, loading it first if necessary. */
  showMessage: (sequence: number) => void;
  /** Sends a message, as a reply if the composer has one pending. */
  sendContent: (content: MessageContent, attachment?: OutboxAttachment) => void;
}

export const ConversationContext =
  createContext<ConversationContextValue | null>(null);

export function useConversationContext(): ConversationContextValue {
  const value = useContext(ConversationContext);
  if (!value) {
    throw new Error(
      "useConversationContext was called outside a ConversationContext",
    );
  }
  return value;
}
