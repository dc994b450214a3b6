import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { subscribeToEvent } from "../../api/socket";
import { useCurrentUser } from "../../auth/sessionStore";
import { getMessagePreview } from "../../messages/getMessagePreview";
import { getSenderPrefix } from "../list/getSenderPrefix";
import { useIsScreenVisible } from "./useIsScreenVisible";

/** Reads incoming messages to a screen reader, because the open conversation shows no notification. */
export function useMessageAnnouncements(conversationId: string): void {
  const isVisible = useIsScreenVisible();
  const { id: userId } = useCurrentUser();

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    return subscribeToEvent("message:new", (message) => {
      const { sender, countsAsUnread } = message;
      if (
        message.conversationId === conversationId &&
        sender.id !== userId &&
        countsAsUnread
      ) {
        AccessibilityInfo.announceForAccessibility(
          `${getSenderPrefix({ sender, isOutgoing: false })} ${getMessagePreview(message)}`,
        );
      }
    });
  }, [conversationId, isVisible, userId]);
}
