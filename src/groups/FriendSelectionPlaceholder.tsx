import { router } from "expo-router";
import { UsersIcon } from "phosphor-react-native/src/icons/Users";
import { useTranslation } from "react-i18next";

import { FriendsQueryPlaceholder } from "../conversations/FriendsQueryPlaceholder";
import { useFriends } from "../friends/useFriends";
import { EmptyState } from "../ui/states/EmptyState";
import { NoResultsState } from "../ui/states/NoResultsState";

/** Explains why no friend is listed. */
export function FriendSelectionPlaceholder({
  isSearching,
}: {
  isSearching: boolean;
}) {
  const { t } = useTranslation(["groups", "conversations"]);
  const friendsQuery = useFriends();
  const friends = friendsQuery.data;

  if (!friends) {
    return <FriendsQueryPlaceholder query={friendsQuery} />;
  }
  if (isSearching) {
    return <NoResultsState message={t("picker.noResults")} />;
  }
  return (
    <EmptyState
      icon={UsersIcon}
      title={t("picker.emptyTitle")}
      message={t(friends.length === 0 ? "picker.noFriends" : "picker.allAdded")}
      action={{
        label: t("conversations:findFriends"),
        onPress: () => router.navigate("/find-by-pin"),
      }}
    />
  );
}
