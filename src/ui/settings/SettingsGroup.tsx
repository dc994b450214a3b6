import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Card } from "../Card";
import { SectionLabel } from "../SectionLabel";
import { Text } from "../Text";
import { spacing } from "../theme/tokens";

interface SettingsGroupProps {
  title?: string;
  footnote?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function SettingsGroup({
  title,
  footnote,
  style,
  children,
}: SettingsGroupProps) {
  return (
    <View style={[styles.group, style]}>
      {title ? <SectionLabel title={title} /> : null}
      <Card style={styles.card}>
        <View style={styles.rows}>{children}</View>
      </Card>
      {footnote ? (
        <Text variant="caption" tone="muted">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: { padding: 0, overflow: "hidden" },
  // Every row draws a divider above itself; this clips the first one.
  rows: { marginTop: -1 },
});
