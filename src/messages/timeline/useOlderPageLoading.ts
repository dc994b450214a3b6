import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect } from "react";

import { subscribeToConnect } from "../../api/connectionStore";
import type { MessageHistory } from "../data/useMessages";
import type { TimelineItem } from "./buildTimeline";

/** Older messages load within this many viewports of the list's start. */
const START_THRESHOLD = 1;

/** Loads older pages for as long as the list is near its start. Returns props for the list. */
export function useOlderPageLoading(
  listRef: RefObject<FlashListRef<TimelineItem> | null>,
  isListLoaded: boolean,
  { hasOlder, olderLoadState, loadOlderPage, messages }: MessageHistory,
) {
  // `onStartReached` fires once, and not again until the list has left the threshold. That call is
  // lost during another load, and a short page does not move the list out of the threshold.
  const canLoad = isListLoaded && hasOlder && olderLoadState === "ready";
  const oldestMessageId = messages[0]?.id;
  useEffect(() => {
    const list = listRef.current;
    if (
      canLoad &&
      list &&
      list.getAbsoluteLastScrollOffset() <=
        START_THRESHOLD * list.getWindowSize().height
    ) {
      loadOlderPage();
    }
  }, [canLoad, listRef, loadOlderPage, oldestMessageId]);

  useEffect(
    () =>
      olderLoadState === "error"
        ? subscribeToConnect(loadOlderPage)
        : undefined,
    [loadOlderPage, olderLoadState],
  );

  return {
    onStartReached: loadOlderPage,
    onStartReachedThreshold: START_THRESHOLD,
  };
}
