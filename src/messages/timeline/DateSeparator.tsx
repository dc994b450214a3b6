import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { formatDayLabel } from "../../i18n/formatting";
import { useCurrentDay } from "../../i18n/useCurrentDay";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/theme/tokens";

export function DateSeparator({ timestamp }: { timestamp: string }) {
  // The label depends on the date and the language.
  useCurrentDay();
  useTranslation();
  return (
    <Text
      role="heading"
      variant="label"
      tone="muted"
      align="center"
      style={styles.separator}
    >
      {formatDayLabel(timestamp)}
    </Text>
  );
}

const styles = StyleSheet.create({
  separator: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
