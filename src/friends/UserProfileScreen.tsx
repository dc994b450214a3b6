import { router } from "expo-router";
import { UserIcon } from "phosphor-react-native/src/icons/User";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { hasErrorCode } from "../api/ApiError";
import { OwnedChannelsSection } from "../channels/discovery/OwnedChannelsSection";
import { ConnectionBanner } from "../connection/ConnectionBanner";
import { QueryPlaceholder } from "../connection/QueryPlaceholder";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { EmptyState } from "../ui/states/EmptyState";
import { spacing } from "../ui/theme/tokens";
import { useBottomInset } from "../ui/useBottomInset";
import { canContactUser } from "./canContactUser";
import { CONTACT_ACTIONS_HEIGHT, ContactActions } from "./ContactActions";
import { MutualFriendsSection } from "./MutualFriendsSection";
import { RelationshipControls } from "./RelationshipControls";
import { UserProfileCard } from "./UserProfileCard";
import { UserProfileOptions } from "./UserProfileOptions";
import { UserProfileSkeleton } from "./UserProfileSkeleton";
import { useUserProfile } from "./useUserProfile";

export function UserProfileScreen({ userId }: { userId: string }) {
  const { t } = useTranslation("friends");
  return (
    <Screen header={<ScreenHeader title={t("profile.title")} />}>
      <ConnectionBanner />
      <UserProfileContent userId={userId} />
    </Screen>
  );
}

function UserProfileContent({ userId }: { userId: string }) {
  const { t } = useTranslation(["friends", "common"]);
  const { data: profile, error, refetch } = useUserProfile(userId);
  const bottomInset = useBottomInset();

  if (hasErrorCode(error, "not_found")) {
    return (
      <EmptyState
        icon={UserIcon}
        title={t("profile.notFoundTitle")}
        message={t("profile.notFoundMessage")}
        secondaryAction={{
          label: t("common:back"),
          onPress: () => router.back(),
        }}
      />
    );
  }
  if (!profile) {
    return (
      <QueryPlaceholder
        error={error}
        onRetry={refetch}
        skeleton={
          <UserProfileSkeleton controlsHeight={CONTACT_ACTIONS_HEIGHT} />
        }
      />
    );
  }

  const canContact = canContactUser(profile);
  return (
    <ScrollView
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
    >
      <UserProfileCard profile={profile} />
      <RelationshipControls profile={profile} />
      {canContact && <ContactActions user={profile} />}
      {canContact && profile.mutualFriendCount > 0 && (
        <MutualFriendsSection userId={userId} style={styles.section} />
      )}
      {profile.relationship !== "blocked" && (
        <OwnedChannelsSection userId={userId} style={styles.section} />
      )}
      <UserProfileOptions profile={profile} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm, marginHorizontal: -spacing.gutter },
  content: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
});
