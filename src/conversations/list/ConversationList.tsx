import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { useTranslation } from "react-i18next";

import { matchesSearch } from "../../i18n/search";
import { EmptyState } from "../../ui/states/EmptyState";
import { ErrorState } from "../../ui/states/ErrorState";
import { ListSkeleton } from "../../ui/states/ListSkeleton";
import { useBottomInset } from "../../ui/useBottomInset";
import { refreshConversations } from "../data/actions";
import type { Conversation } from "../data/types";
import { useConversations } from "../data/useConversations";
import { getConversationTitle } from "../getConversationTitle";
import { ConversationRow } from "./ConversationRow";
import { EmptyConversationList } from "./EmptyConversationList";

function renderConversation({ item }: ListRenderItemInfo<Conversation>) {
  return <ConversationRow conversation={item} />;
}

export function ConversationList({ searchText }: { searchText: string }) {
  const { t } = useTranslation(["conversations", "common"]);
  const { conversations, loadState } = useConversations();
  const bottomInset = useBottomInset();

  if (loadState === "loading") {
    return <ListSkeleton rowCount={7} />;
  }
  if (loadState === "error") {
    return (
      <ErrorState message={t("list.error")} onRetry={refreshConversations} />
    );
  }
  if (conversations.length === 0) {
    return <EmptyConversationList />;
  }

  const matchingConversations = conversations.filter((conversation) =>
    matchesSearch(getConversationTitle(conversation), searchText),
  );
  if (matchingConversations.length === 0) {
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        title={t("common:noResults")}
        message={t("list.noResults")}
      />
    );
  }
  return (
    <FlashList
      data={matchingConversations}
      renderItem={renderConversation}
      keyExtractor={(conversation) => conversation.id}
      // A conversation that moves to the top must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottomInset }}
    />
  );
}
