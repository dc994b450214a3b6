import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from "@shopify/flash-list";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";

import { ComposerScrollView } from "../composer/ComposerScrollView";
import type { Message } from "../data/types";
import { buildTimeline, type TimelineItem } from "./buildTimeline";
import { DateSeparator } from "./DateSeparator";
import { HistoryStatus } from "./HistoryStatus";
import { JumpToLatestButton } from "./JumpToLatestButton";
import { MessageRow } from "./MessageRow";

/** Within this fraction of the viewport from its end, the list follows new messages. */
const END_THRESHOLD = 0.2;

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
  // The intermediate offsets of an animated scroll would count as leaving the end.
  animateAutoScrollToBottom: false,
};

interface TimelineProps {
  /** Ordered oldest first. */
  messages: readonly Message[];
  unreadCount: number;
  hasOlder: boolean;
  hasOlderError: boolean;
  isAtEnd: boolean;
  onLoadOlder: () => void;
  onAtEndChange: (isAtEnd: boolean) => void;
}

export function Timeline({
  messages,
  unreadCount,
  hasOlder,
  hasOlderError,
  isAtEnd,
  onLoadOlder,
  onAtEndChange,
}: TimelineProps) {
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const items = useMemo(
    () => buildTimeline(messages, hasOlder),
    [messages, hasOlder],
  );

  const lastMessage = messages.at(-1);
  const [initialLastMessageId] = useState(lastMessage?.id);
  const newMessageId =
    lastMessage?.id === initialLastMessageId ? undefined : lastMessage?.id;
  const sendingMessageId =
    lastMessage?.status === "sending" ? newMessageId : undefined;

  const scrollToLatest = useCallback(
    () => listRef.current?.scrollToEnd({ animated: false }),
    [],
  );

  useEffect(() => {
    if (sendingMessageId) {
      scrollToLatest();
    }
  }, [scrollToLatest, sendingMessageId]);

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<TimelineItem>) =>
      item.type === "date" ? (
        <DateSeparator timestamp={item.timestamp} />
      ) : (
        <MessageRow
          message={item.message}
          isLastInGroup={item.isLastInGroup}
          isNew={item.message.id === newMessageId}
        />
      ),
    [newMessageId],
  );

  function handleScroll({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    const distanceFromEnd =
      contentSize.height - contentOffset.y - layoutMeasurement.height;
    onAtEndChange(distanceFromEnd <= layoutMeasurement.height * END_THRESHOLD);
  }

  return (
    <>
      <FlashList
        ref={listRef}
        testID="timeline"
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderScrollComponent={ComposerScrollView}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onScroll={handleScroll}
        onStartReached={onLoadOlder}
        onStartReachedThreshold={1}
        ListHeaderComponent={
          <HistoryStatus
            hasOlder={hasOlder}
            hasError={hasOlderError}
            onRetry={onLoadOlder}
          />
        }
      />
      {!isAtEnd && (
        <JumpToLatestButton
          unreadCount={unreadCount}
          onPress={scrollToLatest}
        />
      )}
    </>
  );
}
