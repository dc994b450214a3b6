import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import {
  HighlightPressable,
  type HighlightPressableProps,
} from "./HighlightPressable";
import { useIsLargeText } from "./text/useIsLargeText";
import { spacing } from "./theme/tokens";
import type { Tone } from "./theme/tones";
import { UserText } from "./UserText";

type ListRowProps = Omit<HighlightPressableProps, "children" | "style"> & {
  leading?: ReactNode;
  title: string;
  titleLineCount?: number;
  titleTone?: Tone;
  subtitle?: ReactNode;
  subtitleLineCount?: number;
  /** Text or icons at the end of the pressable area. */
  trailing?: ReactNode;
  /** Buttons, placed outside the pressable area so that screen readers reach each one. */
  actions?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function ListRow({
  leading,
  title,
  titleLineCount = 1,
  titleTone,
  subtitle,
  subtitleLineCount = 1,
  trailing,
  actions,
  style,
  ...pressableProps
}: ListRowProps) {
  const lineCountFactor = useIsLargeText() ? 2 : 1;
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <HighlightPressable
          style={[
            styles.content,
            Boolean(actions) && styles.contentBeforeActions,
            style,
          ]}
          {...pressableProps}
        >
          {leading}
          <View style={styles.texts}>
            <UserText
              text={title}
              variant="bodyStrong"
              tone={titleTone}
              numberOfLines={titleLineCount * lineCountFactor}
            />
            {typeof subtitle === "string" ? (
              <UserText
                text={subtitle}
                variant="secondary"
                tone="muted"
                numberOfLines={
                  subtitleLineCount * (actions ? 1 : lineCountFactor)
                }
              />
            ) : (
              subtitle
            )}
          </View>
          {trailing}
        </HighlightPressable>
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
  content: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
  },
  contentBeforeActions: { paddingEnd: spacing.sm },
  texts: { flex: 1, gap: spacing.xxs },
  actions: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingEnd: spacing.gutter,
  },
});
