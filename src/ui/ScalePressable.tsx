import type { ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { durations } from "./theme/tokens";

const PRESSED_SCALE = 0.96;
const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

type ScalePressableProps = Omit<
  PressableProps,
  "style" | "children" | "onLongPress"
> & {
  style?: StyleProp<ViewStyle>;
  /** Offers `onLongPress` to screen readers as an action with this name. */
  longPressLabel?: string;
  onLongPress?: () => void;
  children: ReactNode;
};

/** A button that shrinks while pressed. Full-width rows take `HighlightPressable`. */
export function ScalePressable({
  style,
  onPressIn,
  onPressOut,
  longPressLabel,
  ...pressableProps
}: ScalePressableProps) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  return (
    <AnimatedPressable
      accessibilityRole="button"
      accessibilityActions={
        longPressLabel
          ? [{ name: "longpress", label: longPressLabel }]
          : undefined
      }
      onAccessibilityAction={pressableProps.onLongPress}
      onPressIn={(event) => {
        scale.set(withTiming(PRESSED_SCALE, { duration: durations.pressMs }));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        scale.set(withTiming(1, { duration: durations.fadeMs }));
        onPressOut?.(event);
      }}
      style={[style, scaleStyle]}
      {...pressableProps}
    />
  );
}
