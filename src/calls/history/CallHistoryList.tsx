import { FlashList } from "@shopify/flash-list";
import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { requestApi } from "../../api/client";
import { usePagedQuery } from "../../api/usePagedQuery";
import { QueryPlaceholder } from "../../connection/QueryPlaceholder";
import { formatDayLabel } from "../../i18n/formatting";
import { SectionLabel } from "../../ui/SectionLabel";
import { EmptyState } from "../../ui/states/EmptyState";
import { ListSkeleton } from "../../ui/states/ListSkeleton";
import { spacing } from "../../ui/theme/tokens";
import { useBottomInset } from "../../ui/useBottomInset";
import { CallGroupRow } from "./CallGroupRow";
import { type CallGroup, groupCalls } from "./groupCalls";
import { useSeenCallMarking } from "./useUnseenCalls";

function getGroupId({ calls }: CallGroup): string {
  return calls[0].ownParticipant.id;
}

export function CallHistoryList({ onNewCall }: { onNewCall: () => void }) {
  const { t } = useTranslation("calls");
  const history = usePagedQuery(["account", "calls"], (cursor) =>
    requestApi("get", "/calls", { query: { cursor } }),
  );
  const bottomInset = useBottomInset();
  const [expandedId, setExpandedId] = useState<string | null>(null);
  useSeenCallMarking();

  if (!history.data) {
    return (
      <QueryPlaceholder
        error={history.error}
        onRetry={history.refetch}
        skeleton={<ListSkeleton avatarSize={48} />}
      />
    );
  }
  if (history.data.length === 0) {
    return (
      <EmptyState
        hasAvatars
        icon={PhoneIcon}
        title={t("history.emptyTitle")}
        message={t("history.emptyMessage")}
        action={{ label: t("history.emptyAction"), onPress: onNewCall }}
      />
    );
  }
  return (
    <FlashList
      data={groupCalls(history.data)}
      keyExtractor={getGroupId}
      renderItem={({ item }) => {
        const isExpanded = getGroupId(item) === expandedId;
        return (
          <>
            {item.isFirstOfDay && (
              <SectionLabel
                title={formatDayLabel(item.calls[0].startedAt)}
                style={styles.day}
              />
            )}
            <CallGroupRow
              calls={item.calls}
              isExpanded={isExpanded}
              onPress={() =>
                setExpandedId(isExpanded ? null : getGroupId(item))
              }
            />
          </>
        );
      }}
      onEndReached={history.loadNextPage}
      ListFooterComponent={
        history.isFetchingNextPage ? (
          <ListSkeleton rowCount={2} avatarSize={48} />
        ) : null
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: bottomInset }}
    />
  );
}

const styles = StyleSheet.create({
  day: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: 6,
  },
});
