import type { ListRenderItemInfo } from "@shopify/flash-list";
import { VirtualList } from "../../ui/VirtualList";
import { useCallback, useEffect, useMemo, useState } from "react";

import { ComposerScrollView } from "../composer/ComposerScrollView";
import type { MessageHistory } from "../data/useMessages";
import { showErrorToast } from "../../connection/showErrorToast";
import { buildTimeline, type TimelineItem } from "./buildTimeline";
import { DateSeparator } from "./DateSeparator";
import { HistoryStatus, OVERLAID_HEADER_STYLE } from "./HistoryStatus";
import { JumpToLatestButton } from "./JumpToLatestButton";
import { MessageRow } from "./MessageRow";
import { SystemMessageRow } from "./SystemMessageRow";
import { UnreadSeparator } from "./UnreadSeparator";
import { useOlderPageLoading } from "./useOlderPageLoading";
import { useTimelineScroll } from "./useTimelineScroll";

interface TimelineProps {
  history: MessageHistory;
  unreadCount: number;
  startsAtUnread: boolean;
  /** Reports the highest sequence on screen. */
  onVisibleSequenceChange: (sequence: number) => void;
  onLatestVisibilityChange: (isVisible: boolean) => void;
}

function getSequence(item: TimelineItem | undefined): number {
  return item && "message" in item ? (item.message.sequence ?? 0) : 0;
}

/** Shows one window of history. Key it on `history.windowKey`. */
export function Timeline({
  history,
  unreadCount,
  startsAtUnread,
  onVisibleSequenceChange,
  onLatestVisibilityChange,
}: TimelineProps) {
  const { messages, hasOlder, hasNewer, firstUnreadSequence } = history;

  const [pageStartIds, setPageStartIds] = useState<string[]>([]);
  if (messages[0] && !pageStartIds.includes(messages[0].id)) {
    setPageStartIds([...pageStartIds, messages[0].id]);
  }
  const items = useMemo(
    () =>
      buildTimeline(messages, { hasOlder, firstUnreadSequence, pageStartIds }),
    [messages, hasOlder, firstUnreadSequence, pageStartIds],
  );
  const { listRef, isLoaded, isAtEnd, endThreshold, scrollProps } =
    useTimelineScroll(items, startsAtUnread);
  const olderPageProps = useOlderPageLoading(listRef, isLoaded, history);

  const isLatestVisible = isLoaded && isAtEnd && !hasNewer;
  useEffect(
    () => onLatestVisibilityChange(isLatestVisible),
    [isLatestVisible, onLatestVisibilityChange],
  );

  const lastMessage = messages.at(-1);
  const [initialLastMessageId] = useState(lastMessage?.id);
  const newMessageId =
    lastMessage?.id === initialLastMessageId ? undefined : lastMessage?.id;
  const sendingMessageId =
    lastMessage?.status === "sending" ? newMessageId : undefined;
  useEffect(() => {
    if (sendingMessageId) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }, [listRef, sendingMessageId]);

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<TimelineItem>) => {
      switch (item.type) {
        case "date":
          return <DateSeparator timestamp={item.timestamp} />;
        case "unread":
          return <UnreadSeparator />;
        case "system":
          return <SystemMessageRow message={item.message} />;
        case "message":
          return (
            <MessageRow
              message={item.message}
              isFirstInGroup={item.isFirstInGroup}
              isLastInGroup={item.isLastInGroup}
              isNew={item.message.id === newMessageId}
            />
          );
      }
    },
    [newMessageId],
  );

  function showLatest(): void {
    if (hasNewer) {
      history.jumpToLatest().catch(showErrorToast);
    } else {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <>
      <VirtualList
        ref={listRef}
        testID="timeline"
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) =>
          "message" in item ? item.message.kind : item.type
        }
        renderScrollComponent={ComposerScrollView}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          // An appended page of history must not be scrolled past.
          autoscrollToBottomThreshold: hasNewer ? undefined : endThreshold,
          // The intermediate offsets of an animated scroll would count as leaving the end.
          animateAutoScrollToBottom: false,
        }}
        // Keeps the latest message visible when the composer grows.
        onLayout={() => isLatestVisible && showLatest()}
        onViewableItemsChanged={({ viewableItems }) =>
          onVisibleSequenceChange(
            Math.max(0, ...viewableItems.map(({ item }) => getSequence(item))),
          )
        }
        onEndReached={hasNewer ? history.loadNewerPage : undefined}
        onEndReachedThreshold={1}
        ListHeaderComponent={
          <HistoryStatus
            hasOlder={hasOlder}
            hasError={history.olderLoadState === "error"}
            onRetry={history.loadOlderPage}
          />
        }
        ListHeaderComponentStyle={OVERLAID_HEADER_STYLE}
        {...olderPageProps}
        {...scrollProps}
      />
      {isLoaded && !isLatestVisible && (
        <JumpToLatestButton unreadCount={unreadCount} onPress={showLatest} />
      )}
    </>
  );
}
