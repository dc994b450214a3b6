import { VirtualList } from "../../ui/VirtualList";
import { UsersIcon } from "phosphor-react-native/src/icons/Users";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { filterUsers } from "../../friends/filterUsers";
import { useFriends } from "../../friends/useFriends";
import { UserAvatar } from "../../ui/avatar/UserAvatar";
import { ListRow } from "../../ui/ListRow";
import { SectionLabel } from "../../ui/SectionLabel";
import { Spinner } from "../../ui/Spinner";
import { EmptyState } from "../../ui/states/EmptyState";
import { NoResultsState } from "../../ui/states/NoResultsState";
import { spacing } from "../../ui/theme/tokens";
import { useBottomInset } from "../../ui/useBottomInset";
import { FriendsQueryPlaceholder } from "../FriendsQueryPlaceholder";
import { useOpenConversation } from "../useOpenConversation";
import { NewConversationShortcuts } from "./NewConversationShortcuts";

export function RecipientList({ searchText }: { searchText: string }) {
  const { t } = useTranslation("conversations");
  const { data: friends = [], isPending } = useFriends();
  const { openConversation, openingUserId } = useOpenConversation("replace");
  const bottomInset = useBottomInset();

  const matchingFriends = filterUsers(friends, searchText);
  return (
    <VirtualList
      data={matchingFriends}
      keyExtractor={(friend) => friend.id}
      renderItem={({ item: friend }) => (
        <ListRow
          leading={
            <UserAvatar
              userId={friend.id}
              photoUrl={friend.avatarUrl}
              size={48}
            />
          }
          title={friend.displayName}
          subtitle={`@${friend.handle}`}
          trailing={friend.id === openingUserId && <Spinner />}
          onPress={() => openConversation(friend.id)}
        />
      )}
      ListHeaderComponent={
        <>
          {searchText === "" && <NewConversationShortcuts />}
          {(isPending || matchingFriends.length > 0) && (
            <SectionLabel title={t("segments.friends")} style={styles.label} />
          )}
        </>
      }
      ListEmptyComponent={<RecipientListPlaceholder />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottomInset }}
    />
  );
}

function RecipientListPlaceholder() {
  const { t } = useTranslation("conversations");
  const friendsQuery = useFriends();

  if (!friendsQuery.data) {
    return <FriendsQueryPlaceholder query={friendsQuery} />;
  }
  if (friendsQuery.data.length === 0) {
    return (
      <EmptyState
        icon={UsersIcon}
        title={t("new.emptyTitle")}
        message={t("new.emptyMessage")}
      />
    );
  }
  return <NoResultsState message={t("new.noResults")} />;
}

const styles = StyleSheet.create({
  label: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
