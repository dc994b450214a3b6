import { FlashList } from "@shopify/flash-list";
import { ReceiptIcon } from "phosphor-react-native/src/icons/Receipt";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { requestApi } from "../../api/client";
import { usePagedQuery } from "../../api/usePagedQuery";
import { QueryPlaceholder } from "../../connection/QueryPlaceholder";
import { formatDayLabel } from "../../i18n/formatting";
import { isFirstOfDay } from "../../i18n/isFirstOfDay";
import { useCurrentDay } from "../../i18n/useCurrentDay";
import { SectionLabel } from "../../ui/SectionLabel";
import { EmptyState } from "../../ui/states/EmptyState";
import { ListSkeleton } from "../../ui/states/ListSkeleton";
import { spacing } from "../../ui/theme/tokens";
import { useBottomInset } from "../../ui/useBottomInset";
import { openBuyCredit } from "../purchase/buyCreditStore";
import { LedgerEntryRow } from "./LedgerEntryRow";

export function LedgerEntryList() {
  const { t } = useTranslation("credit");
  const bottomInset = useBottomInset();
  useCurrentDay();
  const query = usePagedQuery(["account", "ledgerEntries"], (cursor) =>
    requestApi("get", "/credit/entries", { query: { cursor } }),
  );
  const entries = query.data;

  if (!entries) {
    return (
      <QueryPlaceholder
        error={query.error}
        onRetry={query.refetch}
        skeleton={<ListSkeleton avatarSize={48} />}
      />
    );
  }
  if (entries.length === 0) {
    return (
      <EmptyState
        icon={ReceiptIcon}
        hue="paid"
        title={t("activity.emptyTitle")}
        message={t("activity.emptyMessage")}
        action={{ label: t("buy.title"), onPress: openBuyCredit }}
      />
    );
  }

  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item, index }) => (
        <>
          {isFirstOfDay(item, entries[index - 1]) && (
            <SectionLabel
              title={formatDayLabel(item.createdAt)}
              style={styles.day}
            />
          )}
          <LedgerEntryRow entry={item} />
        </>
      )}
      onEndReached={query.loadNextPage}
      ListFooterComponent={
        query.isFetchingNextPage ? (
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
    paddingBottom: spacing.xs,
  },
});
