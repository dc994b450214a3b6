import { useEffect, useState } from "react";

import { useIsOffline } from "../../api/connectionStore";
import { subscribeToMessages } from "../../messages/data/messageEvents";
import type { ServerMessage } from "../../messages/data/types";
import { toMediaItems } from "../MediaItem";
import { fetchSharedMedia } from "../shared/useSharedMedia";
import type { ViewerItem, ViewerRequest } from "./mediaViewerStore";

/** Older items are requested once the current one is this close to the oldest. */
const PREFETCH_ITEM_COUNT = 3;

/** Replaces the items whose message was edited or sent, and removes those whose message was deleted. */
function applyMessages(
  items: ViewerItem[],
  messages: ServerMessage[],
): ViewerItem[] {
  const messagesById = new Map(
    messages.map((message) => [message.id, message]),
  );
  return items.flatMap((item) => {
    const message = messagesById.get(item.id);
    return message ? toMediaItems([message]) : [item];
  });
}

/** `currentItem` is undefined once its message is deleted. */
export function useViewerItems(request: ViewerRequest) {
  const { conversationId } = request;
  const isOffline = useIsOffline();
  const [items, setItems] = useState(request.items);
  const [currentItemId, setCurrentItemId] = useState(request.initialItemId);
  const [hasOlderItems, setHasOlderItems] = useState(true);
  const currentIndex = items.findIndex(({ id }) => id === currentItemId);
  const oldestSequence = items.at(-1)?.sequence ?? undefined;
  const shouldFetch =
    hasOlderItems &&
    !isOffline &&
    currentIndex >= items.length - PREFETCH_ITEM_COUNT;

  useEffect(
    () =>
      subscribeToMessages((messages) =>
        setItems((loadedItems) => applyMessages(loadedItems, messages)),
      ),
    [],
  );

  useEffect(() => {
    if (!conversationId || !shouldFetch) {
      return;
    }
    fetchSharedMedia(conversationId, "visual", oldestSequence)
      .then((page) => {
        setHasOlderItems(Boolean(page.nextCursor));
        setItems((loadedItems) => [
          ...loadedItems,
          ...page.items.filter(
            (item) => !loadedItems.some(({ id }) => id === item.id),
          ),
        ]);
      })
      // The loaded items stay viewable, and the next swipe or reconnection repeats the request.
      .catch(() => undefined);
  }, [conversationId, shouldFetch, oldestSequence, currentItemId]);

  return { items, currentItem: items[currentIndex], setCurrentItemId };
}
