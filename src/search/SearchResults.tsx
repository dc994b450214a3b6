import type { ListRenderItemInfo } from "@shopify/flash-list";
import { VirtualList } from "../ui/VirtualList";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useConversations } from "../conversations/data/useConversations";
import { ConversationRow } from "../conversations/list/ConversationRow";
import { useFriends } from "../friends/useFriends";
import { UserRow } from "../friends/UserRow";
import { SmsThreadRow } from "../sms/SmsThreadRow";
import { useSmsThreadSearch } from "../sms/useSmsThreadSearch";
import { Banner } from "../ui/Banner";
import { SectionLabel } from "../ui/SectionLabel";
import { ErrorState } from "../ui/states/ErrorState";
import { ListSkeleton } from "../ui/states/ListSkeleton";
import { NoResultsState } from "../ui/states/NoResultsState";
import { spacing } from "../ui/theme/tokens";
import { useBottomInset } from "../ui/useBottomInset";
import { buildSearchItems, type SearchItem } from "./buildSearchItems";
import { MessageResultRow } from "./MessageResultRow";
import { getSearchTerms } from "./searchTerms";
import { useMessageSearch } from "./useMessageSearch";

/** Chats, friends and messages that match `searchText`, from the data on this device. */
export function SearchResults({ searchText }: { searchText: string }) {
  const { t } = useTranslation(["chats", "common"]);
  const bottomInset = useBottomInset();
  const { conversations } = useConversations();
  const { data: friends } = useFriends();
  const smsThreads = useSmsThreadSearch(searchText);
  const messageSearch = useMessageSearch(searchText);
  const { messages, loadState } = messageSearch;
  const [highlightedTerm = ""] = getSearchTerms(messageSearch.searchText);
  const items = useMemo(
    () =>
      buildSearchItems(searchText, {
        conversations,
        friends: friends ?? [],
        messages,
        smsThreads,
      }),
    [searchText, conversations, friends, messages, smsThreads],
  );

  function renderItem({ item }: ListRenderItemInfo<SearchItem>) {
    switch (item.type) {
      case "heading":
        return (
          <SectionLabel
            title={t(`search.${item.section}`)}
            style={styles.heading}
          />
        );
      case "conversation":
        return <ConversationRow conversation={item.conversation} />;
      case "smsThread":
        return <SmsThreadRow latestRecord={item.latestRecord} />;
      case "user":
        return <UserRow user={item.user} />;
      case "message":
        return (
          <MessageResultRow
            message={item.message}
            conversation={item.conversation}
            highlightedTerm={highlightedTerm}
          />
        );
    }
  }

  if (items.length === 0 && loadState === "error") {
    return (
      <ErrorState
        message={t("search.error")}
        onRetry={messageSearch.retrySearch}
      />
    );
  }
  if (items.length === 0) {
    return loadState === "loading" ? (
      <ListSkeleton rowCount={3} />
    ) : (
      <NoResultsState message={t("search.noResults")} />
    );
  }
  return (
    <VirtualList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListFooterComponent={
        loadState === "error" ? (
          <Banner
            hue="danger"
            icon={WarningCircleIcon}
            message={t("search.error")}
            action={{
              label: t("common:retry"),
              onPress: messageSearch.retrySearch,
            }}
            style={styles.error}
          />
        ) : null
      }
      onEndReached={messageSearch.loadNextPage}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottomInset }}
    />
  );
}

const styles = StyleSheet.create({
  error: { marginHorizontal: spacing.gutter, marginTop: spacing.md },
  heading: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
