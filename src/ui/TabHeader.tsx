import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "./Text";
import { MAX_COMPACT_FONT_SCALE } from "./text/typography";
import { spacing } from "./theme/tokens";

interface TabHeaderProps {
  title: string;
  /** One small `Button` or an `IconButton`. */
  action?: ReactNode;
}

export function TabHeader({ title, action }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 58,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  title: { flex: 1 },
});
