import { useEffect } from "react";
import type { DimensionValue, StyleProp, ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { durations, radii } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";

const MIN_OPACITY = 0.45;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  width = "100%",
  height,
  radius = radii.small,
  style,
}: SkeletonProps) {
  const backgroundColor = useTheme().colors.border;
  const opacity = useSharedValue(1);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(
        withTiming(MIN_OPACITY, { duration: durations.pulseMs }),
        -1,
        true,
      ),
    );
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor },
        style,
        opacityStyle,
      ]}
    />
  );
}
