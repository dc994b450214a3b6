import { router } from "expo-router";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { UsersIcon } from "phosphor-react-native/src/icons/Users";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../api/getErrorMessage";
import { useFriends } from "../friends/useFriends";
import { EmptyState } from "../ui/states/EmptyState";
import { ErrorState } from "../ui/states/ErrorState";
import { ListSkeleton } from "../ui/states/ListSkeleton";

/** Explains why no friend is listed. */
export function FriendSelectionPlaceholder({
  isSearching,
}: {
  isSearching: boolean;
}) {
  const { t } = useTranslation(["groups", "conversations", "common"]);
  const { data: friends, error, refetch } = useFriends();

  if (!friends) {
    return error ? (
      <ErrorState
        message={getErrorMessage(error)}
        onRetry={() => void refetch()}
      />
    ) : (
      <ListSkeleton rowCount={6} />
    );
  }
  if (isSearching) {
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        title={t("common:noResults")}
        message={t("picker.noResults")}
      />
    );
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
