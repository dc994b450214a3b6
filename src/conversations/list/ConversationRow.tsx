import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatListTimestamp } from "../../i18n/formatting";
import { useCurrentDay } from "../../i18n/useCurrentDay";
import { DeliveryStatusIcon } from "../../messages/DeliveryStatusIcon";
import { Badge } from "../../ui/Badge";
import { HighlightPressable } from "../../ui/HighlightPressable";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/theme/tokens";
import { UserText } from "../../ui/UserText";
import { ConversationAvatar } from "../ConversationAvatar";
import type { Conversation } from "../data/types";
import { getConversationTitle } from "../getConversationTitle";
import { getMessagePreview } from "../../messages/getMessagePreview";

export const ConversationRow = memo(function ConversationRow({
  conversation,
}: {
  conversation: Conversation;
}) {
  const { t } = useTranslation(["conversations", "messages"]);
  useCurrentDay();
  const { id, lastMessage, unreadCount } = conversation;
  const title = getConversationTitle(conversation);
  const preview = lastMessage ? getMessagePreview(lastMessage) : "";
  const timestamp = formatListTimestamp(conversation.lastActivityAt);
  const labelParts = [
    title,
    unreadCount > 0 && t("messages:unreadCount", { count: unreadCount }),
    preview,
    lastMessage?.isOutgoing && t(`messages:status.${lastMessage.status}`),
    timestamp,
  ];

  return (
    <HighlightPressable
      aria-label={labelParts.filter(Boolean).join(", ")}
      onPress={() => router.navigate(`/conversations/${id}`)}
      style={styles.row}
    >
      <ConversationAvatar conversation={conversation} size={52} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <UserText
            text={title}
            variant="bodyStrong"
            numberOfLines={1}
            style={styles.text}
          />
          <Text variant="caption" tone={unreadCount > 0 ? "accent" : "muted"}>
            {timestamp}
          </Text>
        </View>
        <View style={styles.line}>
          {lastMessage?.isOutgoing && (
            <DeliveryStatusIcon status={lastMessage.status} />
          )}
          <UserText
            text={preview}
            variant="secondary"
            tone={unreadCount > 0 ? "default" : "muted"}
            numberOfLines={1}
            style={styles.text}
          />
          <Badge count={unreadCount} />
        </View>
      </View>
    </HighlightPressable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 72,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  lines: { flex: 1, gap: spacing.xxs },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flex: 1, marginEnd: spacing.xs },
});
