import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { hasErrorCode } from "../../api/ApiError";
import { confirmRelationshipChange } from "../../friends/confirmRelationshipChange";
import type { PublicUser } from "../../friends/types";
import { useCachedFriends } from "../../friends/useFriends";
import { useRelationshipAction } from "../../friends/useRelationshipAction";
import { useUserProfile } from "../../friends/useUserProfile";
import { openReportSheet } from "../../moderation/reportStore";
import { Button } from "../../ui/Button";
import { Text } from "../../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../../ui/text/typography";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { spacing } from "../../ui/theme/tokens";

/** Offers to add, block or report the other user of a private conversation. Renders nothing for a friend. */
export function RelationshipBar({ peer }: { peer: PublicUser }) {
  const { id: userId, displayName } = peer;
  const { t } = useTranslation(["messages", "friends", "moderation", "common"]);
  const styles = useStyles();
  const { data: profile, error } = useUserProfile(userId);
  const friends = useCachedFriends();
  const { runAction, pendingAction } = useRelationshipAction(userId);

  // Until the profile has loaded, the cached friend list decides.
  const isNonFriend =
    !hasErrorCode(error, "not_found") &&
    friends?.every(({ id }) => id !== userId);
  const relationship =
    profile?.relationship ?? (isNonFriend ? "none" : undefined);
  if (!relationship || relationship === "friend" || relationship === "self") {
    return null;
  }
  const buttonProps = {
    size: "small",
    variant: "soft",
    style: styles.button,
  } as const;

  async function confirmBlock(): Promise<void> {
    if (await confirmRelationshipChange("block", displayName)) {
      runAction("block");
    }
  }

  return (
    <View style={styles.bar}>
      <Text
        variant="secondary"
        tone="muted"
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {t(`relationship.${relationship}`)}
      </Text>
      <View style={styles.buttons}>
        {(relationship === "none" || relationship === "request_received") && (
          <Button
            {...buttonProps}
            label={
              relationship === "none"
                ? t("friends:addFriend")
                : t("common:accept")
            }
            variant="filled"
            isLoading={pendingAction === "addFriend"}
            onPress={() => runAction("addFriend")}
          />
        )}
        {relationship === "blocked" ? (
          <Button
            {...buttonProps}
            label={t("friends:unblock")}
            isLoading={pendingAction === "unblock"}
            onPress={() => runAction("unblock")}
          />
        ) : (
          <Button
            {...buttonProps}
            label={t("friends:block.confirm")}
            hue="danger"
            isLoading={pendingAction === "block"}
            onPress={() => void confirmBlock()}
          />
        )}
        <Button
          {...buttonProps}
          label={t("moderation:report")}
          hue="danger"
          onPress={() =>
            openReportSheet({ type: "user", id: userId, authorId: userId })
          }
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    gap: 6,
    paddingHorizontal: spacing.gutter,
    paddingTop: 10,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  button: { flexGrow: 1 },
}));
