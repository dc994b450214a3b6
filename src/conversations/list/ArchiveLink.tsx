import { router } from "expo-router";
import { ArchiveIcon } from "phosphor-react-native/src/icons/Archive";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Badge } from "../../ui/Badge";
import { DisclosureIcon } from "../../ui/DisclosureIcon";
import { HighlightPressable } from "../../ui/HighlightPressable";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/theme/tokens";
import type { Conversation } from "../data/types";

/** Opens the archived `conversations`. Renders nothing when there are none. */
export function ArchiveLink({
  conversations,
}: {
  conversations: Conversation[];
}) {
  const { t } = useTranslation("chats");
  if (conversations.length === 0) {
    return null;
  }
  return (
    <HighlightPressable
      onPress={() => router.navigate("/conversations/archived")}
      style={styles.row}
    >
      <Icon icon={ArchiveIcon} tone="muted" style={styles.icon} />
      <Text variant="bodyMedium" tone="muted" style={styles.label}>
        {t("archive.title")}
      </Text>
      <Badge
        isMuted
        count={
          conversations.filter(({ unreadCount }) => unreadCount > 0).length
        }
      />
      <DisclosureIcon />
    </HighlightPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 44,
    paddingHorizontal: spacing.gutter,
  },
  icon: { width: 52, alignItems: "center" },
  label: { flex: 1 },
});
