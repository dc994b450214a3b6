import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AvatarGradient } from "../ui/avatar/AvatarGradient";
import { UserAvatar } from "../ui/avatar/UserAvatar";
import { Text } from "../ui/Text";
import { createThemedStyles } from "../ui/theme/createThemedStyles";
import { radii, spacing } from "../ui/theme/tokens";
import { applyOpacity } from "../ui/theme/tones";
import { useIsCompactLayout } from "../ui/useIsCompactLayout";
import { UserText } from "../ui/UserText";
import type { UserProfile } from "./types";

export const PROFILE_CARD_HEIGHT = 288;

export function UserProfileCard({ profile }: { profile: UserProfile }) {
  const { t } = useTranslation("friends");
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const { relationship, mutualFriendCount } = profile;
  const labels = [
    relationship === "self" && t("profile.self"),
    relationship === "friend" && t("profile.friend"),
    mutualFriendCount > 0 &&
      t("profile.mutualFriends", { count: mutualFriendCount }),
  ].filter((label) => label !== false);

  return (
    <View style={styles.card}>
      <AvatarGradient userId={profile.id} />
      <View style={styles.avatarOutline}>
        <UserAvatar
          userId={profile.id}
          photoUrl={profile.avatarUrl}
          size={112}
        />
      </View>
      <UserText
        role="heading"
        text={profile.displayName}
        variant={isCompact ? "heading" : "title"}
        tone="onMedia"
        align="center"
      />
      <UserText
        text={`@${profile.handle}`}
        variant={isCompact ? "secondary" : "body"}
        tone="onMedia"
        align="center"
      />
      {labels.length > 0 && (
        <View style={styles.labels}>
          {labels.map((label) => (
            <View key={label} style={styles.label}>
              <Text variant="label" tone="onMedia">
                {label}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    minHeight: PROFILE_CARD_HEIGHT,
    justifyContent: "center",
    gap: spacing.xxs,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    overflow: "hidden",
  },
  avatarOutline: {
    alignSelf: "center",
    marginBottom: spacing.md,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.onMedia, 0.25),
  },
  labels: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: spacing.sm,
    marginTop: spacing.md,
  },
  label: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.onMedia, 0.14),
  },
}));
