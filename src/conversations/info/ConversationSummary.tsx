import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "../../ui/Text";
import { spacing } from "../../ui/theme/tokens";
import { UserText } from "../../ui/UserText";

export const SUMMARY_AVATAR_SIZE = 104;

interface ConversationSummaryProps {
  avatar: ReactNode;
  title: string;
  description: string;
}

export function ConversationSummary({
  avatar,
  title,
  description,
}: ConversationSummaryProps) {
  return (
    <View style={styles.summary}>
      <View style={styles.avatar}>{avatar}</View>
      <UserText role="heading" text={title} variant="heading" align="center" />
      <Text
        variant="secondary"
        tone="muted"
        align="center"
        style={styles.description}
      >
        {description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  avatar: { alignItems: "center", marginBottom: 10 },
  description: { paddingHorizontal: spacing.xxxl },
});
