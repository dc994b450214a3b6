import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../ui/text/typography";
import { spacing } from "../ui/theme/tokens";

interface StepHeadingProps {
  illustration: ReactNode;
  title: string;
  description: string;
}

/** Its text grows less than the form below it, which must stay in view on a small screen. */
export function StepHeading({
  illustration,
  title,
  description,
}: StepHeadingProps) {
  return (
    <View style={styles.heading}>
      <View style={styles.illustration}>{illustration}</View>
      <Text
        role="heading"
        variant="title"
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {title}
      </Text>
      <Text
        tone="muted"
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  illustration: { alignItems: "center", marginBottom: spacing.md },
});
