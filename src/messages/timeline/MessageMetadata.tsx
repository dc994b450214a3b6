import { StyleSheet, View } from "react-native";

import { formatTime } from "../../i18n/formatting";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/theme/tokens";
import type { Message } from "../data/types";
import { DeliveryStatusIcon } from "../DeliveryStatusIcon";

export function MessageMetadata({ message }: { message: Message }) {
  return (
    <View style={styles.metadata}>
      <Text variant="caption" tone="muted">
        {formatTime(message.createdAt)}
      </Text>
      {message.isOutgoing && <DeliveryStatusIcon status={message.status} />}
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
