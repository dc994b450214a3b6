import { ReceiptIcon } from "phosphor-react-native/src/icons/Receipt";
import { useTranslation } from "react-i18next";

import { requestApi } from "../../api/client";
import { usePagedQuery } from "../../api/usePagedQuery";
import { PagedList } from "../../connection/PagedList";
import { isFirstOfDay } from "../../i18n/isFirstOfDay";
import { DayLabel } from "../../ui/DayLabel";
import { EmptyState } from "../../ui/states/EmptyState";
import { ListSkeleton } from "../../ui/states/ListSkeleton";
import { openBuyCredit } from "../purchase/buyCreditStore";
import { LedgerEntryRow } from "./LedgerEntryRow";

export function LedgerEntryList() {
  const { t } = useTranslation("credit");
  const query = usePagedQuery(["account", "ledgerEntries"], (cursor) =>
    requestApi("get", "/credit/entries", { query: { cursor } }),
  );

  return (
    <PagedList
      query={query}
      items={query.data}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item: entry, index }) => (
        <>
          {isFirstOfDay(entry, query.data?.[index - 1]) && (
            <DayLabel timestamp={entry.createdAt} />
          )}
          <LedgerEntryRow entry={entry} />
        </>
      )}
      skeleton={<ListSkeleton avatarSize={48} />}
      emptyState={
        <EmptyState
          icon={ReceiptIcon}
          hue="paid"
          title={t("activity.emptyTitle")}
          message={t("activity.emptyMessage")}
          action={{ label: t("buy.title"), onPress: openBuyCredit }}
        />
      }
    />
  );
}
