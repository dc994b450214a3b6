import { useIsFocused } from "expo-router";
import { useEffect, useSyncExternalStore } from "react";

import { selectIsFullScreen, useCallStore } from "../../calls/callStore";
import { useServices } from "../../services/useServices";
import { markConversationRead } from "../data/actions";
import type { Conversation } from "../data/types";

/** Marks the conversation as read only while the user can see its latest message. */
export function useReadMarking(
  conversation: Conversation,
  isLatestMessageVisible: boolean,
): void {
  const { appLifecycle } = useServices();
  const isForeground = useSyncExternalStore(
    appLifecycle.subscribe,
    appLifecycle.isForeground,
  );
  const isFocused = useIsFocused();
  const isCoveredByCall = useCallStore(selectIsFullScreen);
  const isVisible =
    isForeground && isFocused && !isCoveredByCall && isLatestMessageVisible;

  useEffect(() => {
    if (isVisible && conversation.unreadCount > 0) {
      markConversationRead(conversation.id);
    }
  }, [conversation, isVisible]);
}
