import { type StyleProp, View, type ViewStyle } from "react-native";

import { Badge } from "./Badge";
import { ScalePressable } from "./ScalePressable";
import { SelectionIndicator } from "./SelectionIndicator";
import { Text } from "./Text";
import { createThemedStyles } from "./theme/createThemedStyles";
import { MIN_TOUCH_SIZE, radii, spacing } from "./theme/tokens";
import { MAX_COMPACT_FONT_SCALE } from "./text/typography";

export interface Segment<Value extends string> {
  value: Value;
  label: string;
  badgeCount?: number;
}

interface SegmentedControlProps<Value extends string> {
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const selectedIndex = segments.findIndex(
    (segment) => segment.value === value,
  );

  return (
    <View role="tablist" style={[styles.container, style]}>
      <View style={styles.indicatorBounds}>
        <SelectionIndicator
          selectedIndex={selectedIndex}
          itemCount={segments.length}
        />
      </View>
      {segments.map((segment, index) => (
        <ScalePressable
          key={segment.value}
          accessibilityRole="tab"
          aria-selected={index === selectedIndex}
          onPress={() => {
            onChange(segment.value);
          }}
          style={styles.segment}
        >
          <Text
            variant="secondaryStrong"
            tone={index === selectedIndex ? "default" : "muted"}
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.label}
          >
            {segment.label}
          </Text>
          <Badge count={segment.badgeCount ?? 0} />
        </ScalePressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexDirection: "row",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  indicatorBounds: { position: "absolute", inset: spacing.xs },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
}));
