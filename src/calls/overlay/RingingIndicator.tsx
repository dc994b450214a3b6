import { useEffect } from "react";
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { radii } from "../../ui/theme/tokens";

const CYCLE_DURATION_MS = 3_000;
const RING_PHASES = [0, 1 / 3, 2 / 3];

/** Rings that expand from the edge of the circular parent. */
export function RingingIndicator() {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withRepeat(
        withTiming(1, { duration: CYCLE_DURATION_MS, easing: Easing.linear }),
        -1,
      ),
    );
  }, [progress]);

  return RING_PHASES.map((phase) => (
    <Ring key={phase} progress={progress} phase={phase} />
  ));
}

function Ring({
  progress,
  phase,
}: {
  progress: SharedValue<number>;
  phase: number;
}) {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => {
    const expansion = (progress.get() + phase) % 1;
    return {
      opacity: 0.28 * (1 - expansion),
      transform: [{ scale: 1 + 0.8 * expansion }],
    };
  });
  return <Animated.View style={[styles.ring, animatedStyle]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: {
    position: "absolute",
    inset: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.onMedia,
  },
}));
