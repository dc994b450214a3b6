import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { durations } from "../../ui/theme/tokens";
import { useTheme } from "../../ui/theme/useTheme";

const ACTIVATION_DISTANCE = 12;
const DISMISS_DISTANCE = 120;
const DISMISS_VELOCITY = 1000;
const TRANSPARENT_DISTANCE = 500;

interface SwipeDismissViewProps {
  isEnabled: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

/** Content that follows a vertical drag while the backdrop behind it fades. */
export function SwipeDismissView({
  isEnabled,
  onDismiss,
  children,
}: SwipeDismissViewProps) {
  const backgroundColor = useTheme().colors.background;
  const offset = useSharedValue(0);
  const gesture = usePanGesture({
    enabled: isEnabled,
    maxPointers: 1,
    activeOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationY }) => {
      offset.set(translationY);
    },
    onDeactivate: ({ translationY, velocityY }) => {
      if (
        Math.abs(translationY) > DISMISS_DISTANCE ||
        Math.abs(velocityY) > DISMISS_VELOCITY
      ) {
        scheduleOnRN(onDismiss);
      } else {
        offset.set(withTiming(0, { duration: durations.fadeMs }));
      }
    },
  });
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      Math.abs(offset.get()),
      [0, TRANSPARENT_DISTANCE],
      [1, 0],
      "clamp",
    ),
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  return (
    <>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor }, backdropStyle]}
      />
      <GestureDetector gesture={gesture}>
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.content, contentStyle]}
        >
          {children}
        </Animated.View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center", justifyContent: "center" },
});
