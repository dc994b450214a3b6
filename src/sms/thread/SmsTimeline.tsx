import type { FlashListRef } from "@shopify/flash-list";
import { VirtualList } from "../../ui/VirtualList";
import {
  type ReactElement,
  useCallback,
  useEffect,
  useMemo,
  useRef,
} from "react";

import { QueryPlaceholder } from "../../connection/QueryPlaceholder";
import { isFirstOfDay } from "../../i18n/isFirstOfDay";
import { ComposerScrollView } from "../../messages/composer/ComposerScrollView";
import { DateSeparator } from "../../messages/timeline/DateSeparator";
import {
  HistoryStatus,
  OVERLAID_HEADER_STYLE,
} from "../../messages/timeline/HistoryStatus";
import { TimelineSkeleton } from "../../messages/timeline/TimelineSkeleton";
import type { SmsRecord, useSmsRecords } from "../smsQueries";
import { SmsBubble } from "./SmsBubble";

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

interface SmsTimelineProps {
  /** Precedes the oldest SMS. */
  header: ReactElement;
  recordsQuery: ReturnType<typeof useSmsRecords>;
  onResend?: (body: string) => void;
}

export function SmsTimeline({
  header,
  recordsQuery,
  onResend,
}: SmsTimelineProps) {
  const { data, error, refetch, hasNextPage, loadNextPage } = recordsQuery;
  const listRef = useRef<FlashListRef<SmsRecord>>(null);
  const records = useMemo(() => data && [...data].reverse(), [data]);
  const latestId = data?.[0]?.id;

  const scrollToLatest = useCallback(() => {
    listRef.current?.scrollToEnd({ animated: false });
  }, []);

  useEffect(scrollToLatest, [latestId, scrollToLatest]);

  if (!records) {
    return (
      <QueryPlaceholder
        error={error}
        onRetry={refetch}
        skeleton={<TimelineSkeleton isOutgoingOnly />}
      />
    );
  }
  return (
    <VirtualList
      ref={listRef}
      testID="sms-timeline"
      data={records}
      keyExtractor={(record) => record.id}
      renderItem={({ item, index }) => {
        const isOldest = index === 0 && !hasNextPage;
        const nextRecord = records[index + 1];
        // A separator ends the row before its day, so that an older page resizes no visible row.
        return (
          <>
            {isOldest && header}
            {isOldest && <DateSeparator timestamp={item.createdAt} />}
            <SmsBubble record={item} onResend={onResend} />
            {nextRecord && isFirstOfDay(nextRecord, item) && (
              <DateSeparator timestamp={nextRecord.createdAt} />
            )}
          </>
        );
      }}
      renderScrollComponent={ComposerScrollView}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      // The list shrinks as the composer grows.
      onLayout={scrollToLatest}
      onStartReached={loadNextPage}
      onStartReachedThreshold={1}
      ListEmptyComponent={header}
      ListHeaderComponent={
        hasNextPage ? (
          <HistoryStatus
            hasOlder
            hasError={recordsQuery.isFetchNextPageError}
            onRetry={loadNextPage}
          />
        ) : null
      }
      ListHeaderComponentStyle={OVERLAID_HEADER_STYLE}
    />
  );
}
