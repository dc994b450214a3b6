import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "../../ui/Text";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { radii, spacing } from "../../ui/theme/tokens";
import type { Message } from "../data/types";
import { getMessagePreview } from "../getMessagePreview";

export const SystemMessageRow = memo(function SystemMessageRow({
  message,
}: {
  message: Message;
}) {
  // The text depends on the language.
  useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.notice}>
        <Text variant="caption" tone="muted" align="center">
          {getMessagePreview(message)}
        </Text>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    alignItems: "center",
    paddingHorizontal: spacing.xxxl,
    paddingBottom: spacing.sm,
  },
  notice: {
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.field,
    backgroundColor: colors.raised,
  },
}));
