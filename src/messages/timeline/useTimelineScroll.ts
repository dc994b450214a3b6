import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import { useStore } from "zustand";

import { useConversationContext } from "../ConversationContext";
import type { TimelineItem } from "./buildTimeline";

/** Within this fraction of the viewport from its end, the list follows new messages. */
const END_THRESHOLD = 0.2;
/** Applies until the list first reaches its end, so that it holds an initial position just above the end. */
const INITIAL_END_THRESHOLD = 0.02;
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

/** Positions the list at the highlighted message or the unread separator, and tracks whether it is at its end. */
export function useTimelineScroll(
  items: TimelineItem[],
  startsAtUnread: boolean,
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

  const [initialScrollIndex] = useState(() => {
    const unreadIndex = startsAtUnread
      ? items.findIndex(({ type }) => type === "unread")
      : -1;
    return [highlightedIndex, unreadIndex].find((index) => index >= 0);
  });
  const [initialScrollIndexParams] = useState({
    viewOffset: highlightedIndex >= 0 ? HIGHLIGHT_OFFSET : 0,
  });
  const [isLoaded, setIsLoaded] = useState(false);
  const [isAtEnd, setIsAtEnd] = useState(initialScrollIndex === undefined);
  const [endThreshold, setEndThreshold] = useState(
    isAtEnd ? END_THRESHOLD : INITIAL_END_THRESHOLD,
  );
  if (isLoaded && isAtEnd && endThreshold !== END_THRESHOLD) {
    setEndThreshold(END_THRESHOLD);
  }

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

  // Content that fits the viewport causes no scroll event.
  function onLoad(): void {
    const list = listRef.current;
    if (list && initialScrollIndex !== undefined) {
      const contentHeight =
        list.getFirstItemOffset() + list.getChildContainerDimensions().height;
      setIsAtEnd(
        getDistanceFromEnd(
          list.getAbsoluteLastScrollOffset(),
          list.getWindowSize().height,
          contentHeight,
        ) <= endThreshold,
      );
    }
    setIsLoaded(true);
  }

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

  return {
    listRef,
    isLoaded,
    isAtEnd,
    endThreshold,
    scrollProps: {
      initialScrollIndex,
      initialScrollIndexParams,
      onLoad,
      onScroll,
    },
  };
}
