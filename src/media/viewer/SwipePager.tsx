import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, {
  clamp,
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { durations, spacing } from "../../ui/theme/tokens";

const ACTIVATION_DISTANCE = 12;
/** A release counts as if the finger had kept its velocity for this long. */
const PROJECTION_SECONDS = 0.4;
const SNAP_TIMING = {
  duration: durations.indicatorMs,
  easing: Easing.out(Easing.cubic),
};

interface SwipePagerProps<Item> {
  items: Item[];
  currentIndex: number;
  isRightToLeft: boolean;
  isEnabled: boolean;
  renderItem: (item: Item) => ReactNode;
  onIndexChange: (index: number) => void;
}

/**
 * Mounts the current page and its two neighbors. The zoom toolkit's `Gallery` is not used, because
 * with Reanimated 4.7 it resets the zoom on every render.
 */
export function SwipePager<Item extends { id: string }>({
  items,
  currentIndex,
  isRightToLeft,
  isEnabled,
  renderItem,
  onIndexChange,
}: SwipePagerProps<Item>) {
  const stride =
    (useSafeAreaFrame().width + spacing.lg) * (isRightToLeft ? -1 : 1);
  const firstIndex = Math.max(0, currentIndex - 1);
  const lastIndex = Math.min(items.length - 1, currentIndex + 1);
  const position = useSharedValue(currentIndex);
  const targetIndex = useSharedValue(currentIndex);

  // The index also changes without a swipe.
  useEffect(() => {
    if (targetIndex.get() !== currentIndex) {
      targetIndex.set(currentIndex);
      position.set(currentIndex);
    }
  }, [currentIndex, position, targetIndex]);

  const gesture = usePanGesture({
    enabled: isEnabled,
    maxPointers: 1,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ changeX }) => {
      position.set(
        clamp(position.get() - changeX / stride, firstIndex, lastIndex),
      );
    },
    onDeactivate: ({ velocityX }) => {
      const projectedPosition =
        position.get() - (velocityX * PROJECTION_SECONDS) / stride;
      const index = clamp(Math.round(projectedPosition), firstIndex, lastIndex);
      targetIndex.set(index);
      position.set(withTiming(index, SNAP_TIMING));
      scheduleOnRN(onIndexChange, index);
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {items.slice(firstIndex, lastIndex + 1).map((item, offset) => (
          <Page
            key={item.id}
            index={firstIndex + offset}
            position={position}
            stride={stride}
          >
            {renderItem(item)}
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
}

interface PageProps {
  index: number;
  /** The fractional index at the center of the screen. */
  position: SharedValue<number>;
  /** The horizontal distance from one page to the next. */
  stride: number;
  children: ReactNode;
}

function Page({ index, position, stride, children }: PageProps) {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * stride }],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, offsetStyle]}>
      {children}
    </Animated.View>
  );
}
