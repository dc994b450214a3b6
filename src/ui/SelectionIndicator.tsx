import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from "react-native-reanimated";

import { useInterfaceScript } from "./text/useInterfaceScript";
import { durations, radii } from "./theme/tokens";
import { useTheme } from "./theme/useTheme";

const TIMING = {
  duration: durations.indicatorMs,
  easing: Easing.bezier(0.2, 0, 0, 1),
};

interface SelectionIndicatorProps {
  selectedIndex: number;
  itemCount: number;
  /** How far the indicator extends beyond each side of the selected item. */
  outset?: number;
}

/** Slides behind the selected one of `itemCount` equally wide siblings. */
export function SelectionIndicator({
  selectedIndex,
  itemCount,
  outset = 0,
}: SelectionIndicatorProps) {
  const { colors } = useTheme();
  const { direction } = useInterfaceScript();
  // Transforms are not mirrored in a right-to-left layout.
  const targetPercent = selectedIndex * (direction === "rtl" ? -100 : 100);
  const offsetPercent = useDerivedValue(() =>
    withTiming(targetPercent, TIMING),
  );
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${offsetPercent.get()}%` }],
  }));

  return (
    <View style={[StyleSheet.absoluteFill, styles.track]}>
      <Animated.View style={[{ width: `${100 / itemCount}%` }, offsetStyle]}>
        <View
          style={[
            styles.indicator,
            { marginHorizontal: -outset, backgroundColor: colors.indicator },
          ]}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", pointerEvents: "none" },
  indicator: { flex: 1, borderRadius: radii.pill },
});
