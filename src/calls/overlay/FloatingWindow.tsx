import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  GestureDetector,
  Pressable,
  usePanGesture,
} from "react-native-gesture-handler";
import { useKeyboardState } from "react-native-keyboard-controller";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from "react-native-safe-area-context";

import { useDirection } from "../../i18n/direction";
import { spacing } from "../../ui/theme/tokens";

/** The window rests clear of a header, and of the tab bar or the composer. */
const TOP_CLEARANCE = 68;
const BOTTOM_CLEARANCE = 76;
/** A released window snaps to the corner nearest to where it would be after this time. */
const PROJECTION_SECONDS = 0.2;

interface FloatingWindowProps {
  size: { width: number; height: number };
  label: string;
  onPress: () => void;
  children: ReactNode;
}

/** A draggable button above the app that snaps to the corners. */
export function FloatingWindow({
  size,
  label,
  onPress,
  children,
}: FloatingWindowProps) {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) =>
    state.isVisible ? state.height : 0,
  );
  const top = insets.top + TOP_CLEARANCE;
  const bottom = Math.max(insets.bottom, keyboardHeight) + BOTTOM_CLEARANCE;
  const rangeX = (width - size.width) / 2 - spacing.md;
  const rangeY = Math.max(1, (height - top - bottom - size.height) / 2);
  // Offsets from the center, as fractions of the ranges: a corner is at 1 or -1.
  const x = useSharedValue(useDirection() === "rtl" ? -1 : 1);
  const y = useSharedValue(1);

  const pan = usePanGesture({
    onUpdate: ({ changeX, changeY }) => {
      "worklet";
      x.set(x.get() + changeX / rangeX);
      y.set(y.get() + changeY / rangeY);
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      "worklet";
      x.set(
        withSpring(
          x.get() * rangeX + velocityX * PROJECTION_SECONDS < 0 ? -1 : 1,
        ),
      );
      y.set(
        withSpring(
          y.get() * rangeY + velocityY * PROJECTION_SECONDS < 0 ? -1 : 1,
        ),
      );
    },
  });
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() * rangeX },
      { translateY: y.get() * rangeY },
    ],
  }));

  return (
    <View style={[styles.bounds, { top, bottom }]}>
      <GestureDetector gesture={pan}>
        <Animated.View style={positionStyle}>
          <Pressable
            role="button"
            aria-label={label}
            onPress={onPress}
            style={({ pressed }) => [size, pressed && styles.pressed]}
          >
            {children}
          </Pressable>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: {
    position: "absolute",
    start: 0,
    end: 0,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "box-none",
  },
  pressed: { opacity: 0.85 },
});
