import { useEffect, useMemo, useState } from "react";

import type { ConversationContextValue } from "../../messages/ConversationContext";
import { sendMessage } from "../../messages/data/actions";
import type { MessageHistory } from "../../messages/data/useMessages";
import { createInteractionStore } from "../../messages/interactionStore";
import { showErrorToast } from "../../connection/showErrorToast";
import { i18n } from "../../i18n/i18n";
import { showToast } from "../../ui/overlays/toastStore";
import type { Conversation } from "../data/types";
import { usePeerRelationship } from "./usePeerRelationship";

export function useConversationContextValue(
  conversation: Conversation,
  { messages, jumpToMessage, jumpToLatest }: MessageHistory,
  initialSequence: number | undefined,
): ConversationContextValue {
  const { id, type, role, isReadOnly } = conversation;
  const relationship = usePeerRelationship(conversation);
  const [interactionStore] = useState(() =>
    createInteractionStore(initialSequence ?? null),
  );

  // The composer must not keep showing the text of a message that was deleted for everyone.
  useEffect(() => {
    const targetId = interactionStore.getState().composerMode?.message.id;
    if (
      messages.some(
        (message) => message.id === targetId && message.deletedForAll,
      )
    ) {
      interactionStore.setState({ composerMode: null });
    }
  }, [interactionStore, messages]);

  return useMemo(
    () => ({
      conversationId: id,
      isGroup: type === "group",
      isAdmin: role === "admin",
      isReadOnly,
      isPeerBlocked: relationship === "blocked",
      allowsAutoDownload: type === "group" || relationship === "friend",
      interactionStore,
      showMessage(sequence) {
        interactionStore.setState({ highlightedSequence: sequence });
        jumpToMessage(sequence).then(
          (isFound) => {
            if (!isFound) {
              interactionStore.setState({ highlightedSequence: null });
              showToast({
                message: i18n.t("quoteUnavailable", { ns: "messages" }),
                kind: "info",
              });
            }
          },
          (error: unknown) => {
            interactionStore.setState({ highlightedSequence: null });
            showErrorToast(error);
          },
        );
      },
      sendContent(content, attachment) {
        const { composerMode } = interactionStore.getState();
        const quotedMessage =
          composerMode?.type === "reply" ? composerMode.message : undefined;
        sendMessage(id, content, { quotedMessage, attachment });
        if (quotedMessage) {
          interactionStore.setState({ composerMode: null });
        }
        jumpToLatest().catch(showErrorToast);
      },
    }),
    [
      id,
      type,
      role,
      isReadOnly,
      relationship,
      interactionStore,
      jumpToMessage,
      jumpToLatest,
    ],
  );
}
