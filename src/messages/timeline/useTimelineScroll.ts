import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import { useStore } from "zustand";

import { useConversationContext } from "../ConversationContext";
import type { TimelineItem } from "./buildTimeline";

/** Within this fraction of the viewport from its end, the list follows new messages. */
const END_THRESHOLD = 0.2;
/** Applies while the list holds its initial position, which may be just above the end. */
const INITIAL_END_THRESHOLD = 0.02;
/** FlashList repeats its initial scroll for 100 ms, and offsets from estimated heights can overshoot to the end. */
const INITIAL_SCROLL_DURATION_MS = 150;
const HIGHLIGHT_DURATION_MS = 1800;
/** Leaves the preceding messages visible above a highlighted one. */
const HIGHLIGHT_OFFSET = -160;

/** Returns the distance as a fraction of `viewportHeight`. */
function getDistanceFromEnd(
  offset: number,
  viewportHeight: number,
  contentHeight: number,
): number {
  return (contentHeight - offset - viewportHeight) / viewportHeight;
}

/** Returns the offset that puts the item at the top. The scroll view limits it to the end of the list. */
function getItemOffset(
  list: FlashListRef<TimelineItem>,
  index: number,
): number {
  return list.getFirstItemOffset() + (list.getLayout(index)?.y ?? 0);
}

interface TimelineScrollOptions {
  startsAtUnread: boolean;
  hasNewer: boolean;
  /** A message has been appended since the list was mounted. */
  hasNewMessage: boolean;
}

/** Positions the list at the highlighted message or the unread separator, and follows its end once there. */
export function useTimelineScroll(
  items: TimelineItem[],
  { startsAtUnread, hasNewer, hasNewMessage }: TimelineScrollOptions,
) {
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const { interactionStore } = useConversationContext();
  const highlightedSequence = useStore(
    interactionStore,
    (state) => state.highlightedSequence,
  );
  const highlightedIndex =
    highlightedSequence === null
      ? -1
      : items.findIndex(
          (item) =>
            "message" in item && item.message.sequence === highlightedSequence,
        );
  const unreadIndex = startsAtUnread
    ? items.findIndex(({ type }) => type === "unread")
    : -1;

  const [initialScrollIndex] = useState(() =>
    [highlightedIndex, unreadIndex].find((index) => index >= 0),
  );
  const [initialScrollIndexParams] = useState({
    viewOffset: highlightedIndex >= 0 ? HIGHLIGHT_OFFSET : 0,
  });
  const [isDrawn, setIsDrawn] = useState(false);
  const [isPositioned, setIsPositioned] = useState(
    initialScrollIndex === undefined,
  );
  const isLoaded = isDrawn && isPositioned;
  const [isAtEnd, setIsAtEnd] = useState(initialScrollIndex === undefined);
  const isLatestVisible = isLoaded && isAtEnd && !hasNewer;
  const holdsInitialPosition =
    initialScrollIndex !== undefined && !hasNewMessage;
  const endThreshold = holdsInitialPosition
    ? INITIAL_END_THRESHOLD
    : END_THRESHOLD;

  const scrollToHighlight = useEffectEvent(() => {
    void listRef.current?.scrollToIndex({
      index: highlightedIndex,
      viewOffset: HIGHLIGHT_OFFSET,
      animated: true,
    });
  });
  const canShowHighlight = isLoaded && highlightedIndex >= 0;
  useEffect(() => {
    if (!canShowHighlight) {
      return;
    }
    scrollToHighlight();
    const timeoutId = setTimeout(
      () => interactionStore.setState({ highlightedSequence: null }),
      HIGHLIGHT_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [canShowHighlight, highlightedSequence, interactionStore]);

  const finishInitialScroll = useEffectEvent(() => {
    const list = listRef.current;
    if (list) {
      const offset =
        highlightedIndex < 0 && unreadIndex >= 0
          ? getItemOffset(list, unreadIndex)
          : list.getAbsoluteLastScrollOffset();
      list.scrollToOffset({ offset, animated: false });
      // Content that fits the viewport causes no scroll event.
      const contentHeight =
        list.getFirstItemOffset() + list.getChildContainerDimensions().height;
      setIsAtEnd(
        getDistanceFromEnd(
          offset,
          list.getWindowSize().height,
          contentHeight,
        ) <= endThreshold,
      );
    }
    setIsPositioned(true);
  });
  useEffect(() => {
    if (!isDrawn || initialScrollIndex === undefined) {
      return;
    }
    const timeoutId = setTimeout(
      () => finishInitialScroll(),
      INITIAL_SCROLL_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [initialScrollIndex, isDrawn]);

  function onScroll({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, layoutMeasurement, contentSize } = nativeEvent;
    setIsAtEnd(
      getDistanceFromEnd(
        contentOffset.y,
        layoutMeasurement.height,
        contentSize.height,
      ) <= endThreshold,
    );
  }

  /** Keeps the latest message visible after a resize, as far as that leaves the unread separator on screen. */
  function followEnd(): void {
    const list = listRef.current;
    if (!list || !isLatestVisible) {
      return;
    }
    if (
      holdsInitialPosition &&
      unreadIndex >= Math.max(0, list.getFirstVisibleIndex())
    ) {
      const offset = getItemOffset(list, unreadIndex);
      list.scrollToOffset({ offset, animated: false });
    } else {
      list.scrollToEnd({ animated: false });
    }
  }

  return {
    listRef,
    isLoaded,
    isLatestVisible,
    scrollProps: {
      initialScrollIndex,
      initialScrollIndexParams,
      maintainVisibleContentPosition: {
        startRenderingFromBottom: true,
        // FlashList would scroll past an appended page of history, and past the separator on a resize.
        autoscrollToBottomThreshold:
          hasNewer || holdsInitialPosition ? undefined : END_THRESHOLD,
        // The intermediate offsets of an animated scroll would count as leaving the end.
        animateAutoScrollToBottom: false,
      },
      onLoad: () => setIsDrawn(true),
      onScroll,
      onLayout: followEnd,
      onContentSizeChange: holdsInitialPosition ? followEnd : undefined,
    },
  };
}
