import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Text } from "./Text";
import { MAX_COMPACT_FONT_SCALE } from "./text/typography";
import { spacing } from "./theme/tokens";

/** On a narrower screen, a long title fits beside its action only in a smaller variant. */
const MIN_LARGE_TITLE_WIDTH = 360;

interface TabHeaderProps {
  title: string;
  /** One small `Button` or an `IconButton`. */
  action?: ReactNode;
}

export function TabHeader({ title, action }: TabHeaderProps) {
  const { width } = useWindowDimensions();
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant={width < MIN_LARGE_TITLE_WIDTH ? "heading" : "title"}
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
