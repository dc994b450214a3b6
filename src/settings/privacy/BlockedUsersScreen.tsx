import { router } from "expo-router";
import { ProhibitIcon } from "phosphor-react-native/src/icons/Prohibit";
import { useTranslation } from "react-i18next";

import { ConnectionBanner } from "../../connection/ConnectionBanner";
import { PagedList } from "../../connection/PagedList";
import type { PublicUser } from "../../friends/types";
import { useRelationshipAction } from "../../friends/useRelationshipAction";
import { UserRow } from "../../friends/UserRow";
import { Button } from "../../ui/Button";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { EmptyState } from "../../ui/states/EmptyState";
import { ListSkeleton } from "../../ui/states/ListSkeleton";
import { useBlockedUsers } from "./useBlockedUsers";

export function BlockedUsersScreen() {
  const { t } = useTranslation("settings");
  const query = useBlockedUsers();
  return (
    <Screen header={<ScreenHeader title={t("blocked.title")} />}>
      <ConnectionBanner />
      <PagedList
        query={query}
        items={query.data}
        keyExtractor={(user) => user.id}
        renderItem={({ item: user }) => (
          <UserRow user={user} actions={<UnblockButton user={user} />} />
        )}
        skeleton={<ListSkeleton rowCount={3} avatarSize={48} />}
        emptyState={
          <EmptyState
            icon={ProhibitIcon}
            title={t("blocked.emptyTitle")}
            message={t("blocked.emptyMessage")}
            secondaryAction={{
              label: t("blocked.backToSettings"),
              onPress: () => router.dismissTo("/settings"),
            }}
          />
        }
      />
    </Screen>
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
