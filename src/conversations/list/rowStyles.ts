import { StyleSheet } from "react-native";

import { spacing } from "../../ui/theme/tokens";

/** The layout shared by every kind of row on Chats: an avatar beside two lines. */
export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 72,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  lines: { flex: 1, gap: spacing.xxs },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1 },
});
