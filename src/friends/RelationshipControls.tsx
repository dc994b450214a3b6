import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { ProhibitIcon } from "phosphor-react-native/src/icons/Prohibit";
import { UserPlusIcon } from "phosphor-react-native/src/icons/UserPlus";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Text } from "../ui/Text";
import { useIsLargeText } from "../ui/text/useIsLargeText";
import { DISABLED_OPACITY, spacing } from "../ui/theme/tokens";
import type { UserProfile } from "./types";
import { useRelationshipAction } from "./useRelationshipAction";

/** The next step towards a friendship. Renders nothing for a friend or the current user. */
export function RelationshipControls({ profile }: { profile: UserProfile }) {
  const { t } = useTranslation(["friends", "common"]);
  const { runAction, pendingAction } = useRelationshipAction(profile.id);
  const isLargeText = useIsLargeText();

  switch (profile.relationship) {
    case "self":
    case "friend":
      return null;
    case "none":
      return (
        <Button
          label={t("addFriend")}
          icon={UserPlusIcon}
          isLoading={pendingAction === "addFriend"}
          onPress={() => runAction("addFriend")}
        />
      );
    case "request_sent":
      return (
        <Banner
          hue="accent"
          icon={ClockIcon}
          message={t("requestSent")}
          action={{
            label: t("cancelRequest"),
            onPress: () => runAction("removeFriend"),
          }}
          style={[
            styles.banner,
            pendingAction === "removeFriend" && styles.pending,
          ]}
        />
      );
    case "request_received":
      return (
        <Card style={styles.card}>
          <Text variant="bodyStrong" align="center">
            {t("requestReceived")}
          </Text>
          <View style={[styles.buttons, !isLargeText && styles.row]}>
            <Button
              label={t("common:decline")}
              variant="soft"
              hue="neutral"
              size="medium"
              isLoading={pendingAction === "removeFriend"}
              isDisabled={pendingAction === "addFriend"}
              onPress={() => runAction("removeFriend")}
              style={!isLargeText && styles.button}
            />
            <Button
              label={t("common:accept")}
              size="medium"
              isLoading={pendingAction === "addFriend"}
              isDisabled={pendingAction === "removeFriend"}
              onPress={() => runAction("addFriend")}
              style={!isLargeText && styles.button}
            />
          </View>
        </Card>
      );
    case "blocked":
      return (
        <Banner
          hue="danger"
          icon={ProhibitIcon}
          message={t("blockedNotice")}
          action={{ label: t("unblock"), onPress: () => runAction("unblock") }}
          style={[styles.banner, pendingAction === "unblock" && styles.pending]}
        />
      );
  }
}

const styles = StyleSheet.create({
  // As high as the button that it replaces, so that the content below does not move.
  banner: { minHeight: 52 },
  pending: { opacity: DISABLED_OPACITY, pointerEvents: "none" },
  card: { gap: spacing.md },
  buttons: { gap: spacing.sm },
  row: { flexDirection: "row" },
  button: { flex: 1 },
});
