import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { useIsOffline } from "../../api/connectionStore";
import { useIsForeground } from "../../services/useIsForeground";
import { updateFollow } from "../data/actions";
import type { Channel, Post } from "../data/types";

/** Marks the channel as read up to `newestPost` while its page is visible. */
export function useChannelReadMarking(
  { id, unreadCount }: Channel,
  newestPost: Post | undefined,
): void {
  const isForeground = useIsForeground();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const shouldMark = unreadCount > 0 && isFocused && isForeground && !isOffline;
  const lastReadAt = newestPost?.createdAt;

  useEffect(() => {
    if (shouldMark && lastReadAt) {
      // A failure leaves the unread count, and the next visit repeats the request.
      updateFollow(id, { lastReadAt }).catch(() => undefined);
    }
  }, [id, shouldMark, lastReadAt]);
}
