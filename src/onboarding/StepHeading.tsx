import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "../ui/Text";
import { spacing } from "../ui/theme/tokens";

interface StepHeadingProps {
  illustration: ReactNode;
  title: string;
  description: string;
}

export function StepHeading({
  illustration,
  title,
  description,
}: StepHeadingProps) {
  return (
    <View style={styles.heading}>
      <View style={styles.illustration}>{illustration}</View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text tone="muted" align="center">
        {description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  illustration: { alignItems: "center", marginBottom: spacing.md },
});
