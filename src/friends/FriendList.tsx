import { VirtualList } from "../ui/VirtualList";
import { router } from "expo-router";
import { UserPlusIcon } from "phosphor-react-native/src/icons/UserPlus";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { QueryPlaceholder } from "../connection/QueryPlaceholder";
import { IconCircle } from "../ui/IconCircle";
import { ListRow } from "../ui/ListRow";
import { SectionLabel } from "../ui/SectionLabel";
import { EmptyState } from "../ui/states/EmptyState";
import { ListSkeleton } from "../ui/states/ListSkeleton";
import { NoResultsState } from "../ui/states/NoResultsState";
import { spacing } from "../ui/theme/tokens";
import { useBottomInset } from "../ui/useBottomInset";
import { useScrollToTopRef } from "../ui/useScrollToTopRef";
import { buildFriendListItems, type FriendListItem } from "./friendListItems";
import { FriendRowActions } from "./FriendRowActions";
import { useFriendRequests } from "./useFriendRequests";
import { useFriends } from "./useFriends";
import { UserRow } from "./UserRow";

function openFindByPin() {
  router.navigate("/find-by-pin");
}

/** The Friends segment of Chats: received requests, friends and sent requests. */
export function FriendList({ searchText }: { searchText: string }) {
  const { t } = useTranslation("friends");
  const friendsQuery = useFriends();
  const requestsQuery = useFriendRequests();
  const bottomInset = useBottomInset();
  const listRef = useScrollToTopRef<FriendListItem>();

  function refetchLists() {
    void friendsQuery.refetch();
    void requestsQuery.refetch();
  }

  if (!friendsQuery.data || !requestsQuery.data) {
    const error = friendsQuery.error ?? requestsQuery.error;
    return (
      <QueryPlaceholder
        error={error}
        onRetry={refetchLists}
        skeleton={<ListSkeleton rowCount={6} avatarSize={48} />}
      />
    );
  }

  const items = buildFriendListItems(
    { ...requestsQuery.data, friends: friendsQuery.data },
    searchText,
  );
  if (items.length === 0) {
    return searchText.trim() ? (
      <NoResultsState message={t("list.noResults")} />
    ) : (
      <EmptyState
        hasAvatars
        icon={UserPlusIcon}
        title={t("list.emptyTitle")}
        message={t("list.emptyMessage")}
        action={{ label: t("list.addByPin"), onPress: openFindByPin }}
      />
    );
  }

  return (
    <VirtualList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) =>
        item.type === "header" ? (
          <SectionLabel
            title={t(`list.sections.${item.section}`)}
            style={styles.header}
          />
        ) : (
          <UserRow
            user={item.user}
            actions={
              <FriendRowActions section={item.section} user={item.user} />
            }
          />
        )
      }
      ListHeaderComponent={
        <ListRow
          leading={<IconCircle icon={UserPlusIcon} size={48} />}
          title={t("list.addByPin")}
          titleTone="accent"
          onPress={openFindByPin}
        />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottomInset }}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
