import { useEffect } from "react";

import { markConversationRead } from "../data/actions";
import type { Conversation } from "../data/types";
import { useIsScreenVisible } from "./useIsScreenVisible";

/** Marks the messages through `visibleSequence` as read, only while the user can see the screen. */
export function useReadMarking(
  conversation: Conversation,
  visibleSequence: number,
): void {
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (
      isVisible &&
      conversation.unreadCount > 0 &&
      visibleSequence > conversation.lastReadSequence
    ) {
      markConversationRead(conversation.id, visibleSequence);
    }
  }, [conversation, isVisible, visibleSequence]);
}
