import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatTime } from "../../i18n/formatting";
import { i18n } from "../../i18n/i18n";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/theme/tokens";
import type { Message } from "../data/types";
import { DeliveryStatusIcon } from "../DeliveryStatusIcon";

export function formatMessageTime({
  createdAt,
  editedAt,
  deletedForAll,
}: Message): string {
  const time = formatTime(createdAt);
  return editedAt && !deletedForAll
    ? i18n.t("editedTime", { ns: "messages", time })
    : time;
}

export function hasStatusIcon({
  isOutgoing,
  deletedForAll,
  kind,
}: Message): boolean {
  return isOutgoing && !deletedForAll && kind !== "call";
}

export function MessageMetadata({ message }: { message: Message }) {
  // The time's format depends on the language.
  useTranslation();
  return (
    <View style={styles.metadata}>
      <Text variant="caption" tone="muted">
        {formatMessageTime(message)}
      </Text>
      {hasStatusIcon(message) && <DeliveryStatusIcon status={message.status} />}
    </View>
  );
}

const styles = StyleSheet.create({
  metadata: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    marginStart: "auto",
  },
});
