import { StyleSheet } from "react-native";

import { HighlightPressable } from "../HighlightPressable";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { spacing } from "../theme/tokens";
import type { SheetAction } from "./actionSheetStore";

export function ActionRow({
  label,
  icon,
  iconHue,
  onPress,
  isDestructive = false,
}: SheetAction) {
  const tone = isDestructive ? "danger" : "default";
  return (
    <HighlightPressable onPress={onPress} style={styles.row}>
      {icon && <Icon icon={icon} tone={iconHue ?? tone} />}
      <Text variant="bodyMedium" tone={tone} style={styles.label}>
        {label}
      </Text>
    </HighlightPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
});
