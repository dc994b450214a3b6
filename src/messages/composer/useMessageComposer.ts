import { useState } from "react";
import { useStore } from "zustand";

import { getDraft, saveDraft } from "../../conversations/data/drafts";
import { reportTyping } from "../../conversations/data/typing";
import { useConversationContext } from "../ConversationContext";
import { editMessage } from "../data/actions";
import type { Message } from "../data/types";
import { showErrorToast } from "../../connection/showErrorToast";
import { useComposerAttachments } from "./useComposerAttachments";
import { validateMessageBody } from "./validateMessageBody";

/** Holds the composer's text: the draft, or the body being edited, which leaves the draft untouched. */
export function useMessageComposer() {
  const { conversationId, interactionStore, sendContent } =
    useConversationContext();
  const mode = useStore(interactionStore, (state) => state.composerMode);
  const [draft, setDraft] = useState(() => getDraft(conversationId));
  const text = mode?.type === "edit" ? mode.text : draft;
  const { body, excessLength, isValid } = validateMessageBody(text);
  const { attachments, sendAttachments } = useComposerAttachments(updateDraft);
  const hasAttachments = mode?.type !== "edit" && attachments.files.length > 0;

  function updateDraft(newDraft: string): void {
    setDraft(newDraft);
    saveDraft(conversationId, newDraft);
  }

  function changeText(newText: string): void {
    if (mode?.type === "edit") {
      interactionStore.setState({ composerMode: { ...mode, text: newText } });
    } else {
      updateDraft(newText);
      reportTyping(conversationId);
    }
  }

  function clearMode(): void {
    interactionStore.setState({ composerMode: null });
  }

  function submitEdit(message: Message): void {
    clearMode();
    if (body === message.body) {
      return;
    }
    editMessage(message, body).catch((error: unknown) => {
      showErrorToast(error);
      // Restores the edited text, unless the user has started another reply or edit.
      interactionStore.setState(({ composerMode }) => ({
        composerMode: composerMode ?? mode,
      }));
    });
  }

  function submitDraft(): void {
    if (hasAttachments) {
      void sendAttachments(isValid ? body : null);
    } else {
      sendContent({ kind: "text", body });
    }
    updateDraft("");
  }

  return {
    mode,
    text,
    excessLength,
    attachments,
    hasAttachments,
    canSubmit: isValid || (hasAttachments && excessLength === 0),
    changeText,
    clearMode,
    submitText: () =>
      mode?.type === "edit" ? submitEdit(mode.message) : submitDraft(),
  };
}
