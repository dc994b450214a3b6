import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { ChatTeardropTextIcon } from "phosphor-react-native/src/icons/ChatTeardropText";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useOpenConversation } from "../../conversations/useOpenConversation";
import { canContactUser } from "../../friends/canContactUser";
import { RelationshipControls } from "../../friends/RelationshipControls";
import type { UserProfile } from "../../friends/types";
import { getUserProfileOptions } from "../../friends/useUserProfile";
import { UserAvatar } from "../../ui/avatar/UserAvatar";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { DisclosureIcon } from "../../ui/DisclosureIcon";
import { ListRow } from "../../ui/ListRow";
import { ListSkeleton } from "../../ui/states/ListSkeleton";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/theme/tokens";

export function PinOwnerCard({
  initialProfile,
}: {
  initialProfile: UserProfile;
}) {
  const { t } = useTranslation(["discovery", "friends"]);
  const { data: profile } = useQuery({
    ...getUserProfileOptions(initialProfile.id),
    initialData: initialProfile,
  });
  const { openConversation, isOpening } = useOpenConversation("replace");

  return (
    <Card style={styles.card}>
      <ListRow
        leading={
          <UserAvatar
            userId={profile.id}
            photoUrl={profile.avatarUrl}
            size={56}
          />
        }
        title={profile.displayName}
        subtitle={`@${profile.handle}`}
        trailing={<DisclosureIcon />}
        onPress={() => router.navigate(`/users/${profile.id}`)}
        style={styles.row}
      />
      <View style={styles.actions}>
        <RelationshipControls profile={profile} />
        {profile.relationship === "friend" && (
          <Banner
            hue="success"
            icon={CheckCircleIcon}
            message={t("pin.friends")}
            style={styles.banner}
          />
        )}
        {profile.relationship === "self" && (
          <Text variant="secondary" tone="muted">
            {t("pin.own")}
          </Text>
        )}
        {canContactUser(profile) && (
          <Button
            label={t("friends:profile.message")}
            icon={ChatTeardropTextIcon}
            iconWeight="fill"
            variant={profile.relationship === "friend" ? "filled" : "soft"}
            isLoading={isOpening}
            onPress={() => openConversation(profile.id)}
          />
        )}
      </View>
    </Card>
  );
}

export function PinOwnerSkeleton() {
  return (
    <Card style={[styles.card, styles.skeleton]}>
      <ListSkeleton rowCount={1} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: "hidden" },
  // As high as the controls that it replaces, so that Message does not move.
  banner: { minHeight: 52 },
  skeleton: { paddingVertical: spacing.sm },
  row: { paddingVertical: spacing.lg },
  actions: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
