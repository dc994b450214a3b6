import { router } from "expo-router";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useCurrentUser } from "../auth/sessionStore";
import { UserAvatar } from "../ui/avatar/UserAvatar";
import { IconButton } from "../ui/IconButton";
import { LtrText } from "../ui/LtrText";
import { spacing } from "../ui/theme/tokens";
import { useIsCompactLayout } from "../ui/useIsCompactLayout";
import { UserText } from "../ui/UserText";

const MAX_TITLE_LENGTH = 14;

export function ProfileHeader() {
  const { t } = useTranslation("profile");
  const user = useCurrentUser();
  const isCompact = useIsCompactLayout();

  return (
    <View style={styles.header}>
      <UserAvatar userId={user.id} photoUrl={user.avatarUrl} size={72} />
      <View style={styles.names}>
        <UserText
          role="heading"
          text={user.displayName}
          variant={
            user.displayName.length > MAX_TITLE_LENGTH || isCompact
              ? "heading"
              : "title"
          }
          numberOfLines={2}
        />
        <LtrText variant="secondary" tone="muted" numberOfLines={1}>
          {`@${user.handle}`}
        </LtrText>
      </View>
      <IconButton
        icon={PencilSimpleIcon}
        label={t("edit")}
        variant="soft"
        onPress={() => router.navigate("/settings/profile")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingBottom: spacing.xs,
  },
  names: { flex: 1 },
});
