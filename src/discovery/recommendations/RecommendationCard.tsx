import { router } from "expo-router";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import type { Schemas } from "../../api/types";
import { useRelationshipAction } from "../../friends/useRelationshipAction";
import { UserAvatar } from "../../ui/avatar/UserAvatar";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { showToast } from "../../ui/overlays/toastStore";
import { ScalePressable } from "../../ui/ScalePressable";
import { Skeleton } from "../../ui/states/Skeleton";
import { Text } from "../../ui/Text";
import { MIN_TOUCH_SIZE, radii, spacing } from "../../ui/theme/tokens";
import { UserText } from "../../ui/UserText";
import { useRecommendationDismissal } from "./useRecommendations";
import { MAX_FONT_SCALE } from "../../ui/text/typography";

const CARD_WIDTH = 136;
const CARD_HEIGHT = 172;
const AVATAR_SIZE = 60;

export function RecommendationCard({
  user,
  mutualFriendCount,
  isContact,
}: Schemas["Recommendation"]) {
  const { t } = useTranslation(["discovery", "friends"]);
  const { fontScale } = useWindowDimensions();
  const width = CARD_WIDTH * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const name = user.displayName;
  const dismissal = useRecommendationDismissal(user.id);
  const { runAction, pendingAction } = useRelationshipAction(user.id, () =>
    showToast({
      message: t("recommended.requestSent", { name }),
      kind: "success",
    }),
  );

  if (dismissal.isPending || dismissal.isSuccess) {
    return null;
  }
  return (
    <Card style={[styles.card, { width }]}>
      <ScalePressable onPress={() => router.navigate(`/users/${user.id}`)}>
        <UserAvatar
          userId={user.id}
          photoUrl={user.avatarUrl}
          size={AVATAR_SIZE}
          style={styles.avatar}
        />
        <UserText
          text={name}
          variant="bodyStrong"
          align="center"
          numberOfLines={1}
        />
        <Text variant="caption" tone="muted" align="center">
          {isContact
            ? t("recommended.contact")
            : t("friends:profile.mutualFriends", { count: mutualFriendCount })}
        </Text>
      </ScalePressable>
      <Button
        label={t("friends:addFriend")}
        accessibilityLabel={t("recommended.addLabel", { name })}
        variant="soft"
        size="small"
        isLoading={pendingAction === "addFriend"}
        onPress={() => runAction("addFriend")}
      />
      <ScalePressable
        aria-label={t("recommended.dismissLabel", { name })}
        onPress={() => dismissal.mutate()}
        style={styles.dismissButton}
      >
        <Icon icon={XIcon} size={16} tone="muted" />
      </ScalePressable>
    </Card>
  );
}

export function RecommendationSkeleton() {
  return (
    <Card style={[styles.card, styles.skeleton]}>
      <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.pill} />
      <Skeleton width="70%" height={14} />
      <Skeleton height={36} radius={radii.pill} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: CARD_HEIGHT,
    justifyContent: "space-between",
    gap: spacing.xs,
    padding: spacing.sm,
  },
  skeleton: {
    width: CARD_WIDTH,
    alignItems: "center",
    paddingVertical: spacing.md,
  },
  avatar: { alignSelf: "center", marginVertical: spacing.xs },
  dismissButton: {
    position: "absolute",
    top: 0,
    end: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "flex-end",
    padding: 10,
  },
});
