import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { useInterfaceScript } from "../text/useInterfaceScript";
import { durations, radii } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";

const TRACK_WIDTH = 48;
const THUMB_SIZE = 20;
const THUMB_INSET = 4;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;
const TIMING = { duration: durations.fadeMs };

/** Displays a switch's state. The row around it is the control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const { colors } = useTheme();
  const { direction } = useInterfaceScript();
  // Transforms are not mirrored in a right-to-left layout.
  const offset =
    Number(isOn) * (direction === "rtl" ? -THUMB_TRAVEL : THUMB_TRAVEL);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offset, TIMING) }],
  }));

  return (
    <View
      style={[
        styles.track,
        { backgroundColor: isOn ? colors.accent.fill : colors.border },
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.accent.onFill : colors.muted },
          offsetStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    flexDirection: "row",
    padding: THUMB_INSET,
    borderRadius: radii.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
});
