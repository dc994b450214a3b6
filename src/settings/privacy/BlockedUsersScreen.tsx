import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { ProhibitIcon } from "phosphor-react-native/src/icons/Prohibit";
import { useTranslation } from "react-i18next";

import { ConnectionBanner } from "../../connection/ConnectionBanner";
import { QueryPlaceholder } from "../../connection/QueryPlaceholder";
import type { PublicUser } from "../../friends/types";
import { useRelationshipAction } from "../../friends/useRelationshipAction";
import { UserRow } from "../../friends/UserRow";
import { Button } from "../../ui/Button";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { EmptyState } from "../../ui/states/EmptyState";
import { ListSkeleton } from "../../ui/states/ListSkeleton";
import { useBottomInset } from "../../ui/useBottomInset";
import { useBlockedUsers } from "./useBlockedUsers";

export function BlockedUsersScreen() {
  const { t } = useTranslation("settings");
  return (
    <Screen header={<ScreenHeader title={t("blocked.title")} />}>
      <ConnectionBanner />
      <BlockedUserList />
    </Screen>
  );
}

function BlockedUserList() {
  const { t } = useTranslation("settings");
  const bottomInset = useBottomInset();
  const { data: users, error, refetch, loadNextPage } = useBlockedUsers();

  if (!users) {
    return (
      <QueryPlaceholder
        error={error}
        onRetry={refetch}
        skeleton={<ListSkeleton rowCount={3} />}
      />
    );
  }
  if (users.length === 0) {
    return (
      <EmptyState
        icon={ProhibitIcon}
        title={t("blocked.emptyTitle")}
        message={t("blocked.emptyMessage")}
        secondaryAction={{
          label: t("blocked.backToSettings"),
          onPress: () => router.dismissTo("/settings"),
        }}
      />
    );
  }
  return (
    <FlashList
      data={users}
      keyExtractor={(user) => user.id}
      renderItem={({ item: user }) => (
        <UserRow user={user} actions={<UnblockButton user={user} />} />
      )}
      onEndReached={loadNextPage}
      contentContainerStyle={{ paddingBottom: bottomInset }}
    />
  );
}

function UnblockButton({ user }: { user: PublicUser }) {
  const { t } = useTranslation(["settings", "friends"]);
  const { runAction, pendingAction } = useRelationshipAction(user.id);

  return (
    <Button
      variant="soft"
      size="small"
      label={t("friends:unblock")}
      accessibilityLabel={t("blocked.unblock", { name: user.displayName })}
      isLoading={pendingAction === "unblock"}
      onPress={() => runAction("unblock")}
    />
  );
}
