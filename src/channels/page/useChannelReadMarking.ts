import { useIsFocused } from "expo-router";
import { useEffect, useSyncExternalStore } from "react";

import { useIsOffline } from "../../api/connectionStore";
import { useServices } from "../../services/useServices";
import { updateFollow } from "../data/actions";
import type { Channel, Post } from "../data/types";

/** Marks the channel as read up to `newestPost` while its page is visible. */
export function useChannelReadMarking(
  { id, unreadCount }: Channel,
  newestPost: Post | undefined,
): void {
  const { appLifecycle } = useServices();
  const isForeground = useSyncExternalStore(
    appLifecycle.subscribe,
    appLifecycle.isForeground,
  );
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
