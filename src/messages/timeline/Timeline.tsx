import type { ListRenderItemInfo } from "@shopify/flash-list";
import { VirtualList } from "../../ui/VirtualList";
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from "react";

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
  const lastMessage = messages.at(-1);
  const [initialLastMessageId] = useState(lastMessage?.id);
  const newMessageId =
    lastMessage?.id === initialLastMessageId ? undefined : lastMessage?.id;

  const { listRef, isLoaded, isLatestVisible, scrollProps } = useTimelineScroll(
    items,
    {
      startsAtUnread: history.startsAtUnread,
      hasNewer,
      hasNewMessage: newMessageId !== undefined,
    },
  );
  const olderPageProps = useOlderPageLoading(listRef, isLoaded, history);

  useEffect(
    () => onLatestVisibilityChange(isLatestVisible),
    [isLatestVisible, onLatestVisibilityChange],
  );

  const showNewMessage = useEffectEvent(() => {
    if (isLatestVisible || lastMessage?.status === "sending") {
      listRef.current?.scrollToEnd({ animated: false });
    }
  });
  useEffect(() => {
    if (newMessageId) {
      showNewMessage();
    }
  }, [newMessageId]);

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
    history.jumpToLatest().catch(showErrorToast);
    if (!hasNewer) {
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
        onScrollBeginDrag={history.cancelInitialJump}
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
