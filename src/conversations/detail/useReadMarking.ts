import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { selectIsFullScreen, useCallStore } from "../../calls/callStore";
import { useIsForeground } from "../../services/useIsForeground";
import { markConversationRead } from "../data/actions";
import type { Conversation } from "../data/types";

/** Marks the messages through `visibleSequence` as read, only while the user can see the screen. */
export function useReadMarking(
  conversation: Conversation,
  visibleSequence: number,
): void {
  const isForeground = useIsForeground();
  const isFocused = useIsFocused();
  const isCoveredByCall = useCallStore(selectIsFullScreen);
  const isVisible = isForeground && isFocused && !isCoveredByCall;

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
