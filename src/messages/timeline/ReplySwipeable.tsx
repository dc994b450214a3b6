import { ArrowBendUpLeftIcon } from "phosphor-react-native/src/icons/ArrowBendUpLeft";
import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useDirection } from "../../i18n/direction";
import { triggerHaptic } from "../../ui/haptics";
import { Icon } from "../../ui/Icon";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { durations, radii, spacing } from "../../ui/theme/tokens";

const ACTIVATION_DISTANCE = 12;
const COMMIT_DISTANCE = 64;
const MAX_DISTANCE = 88;

interface ReplySwipeableProps {
  /** Omit it to disable the gesture. */
  onReply?: () => void;
}

/** The swipe goes towards the start edge, because the other direction is iOS's back gesture. */
export function ReplySwipeable({
  onReply,
  children,
}: PropsWithChildren<ReplySwipeableProps>) {
  const styles = useStyles();
  const directionSign = useDirection() === "rtl" ? 1 : -1;
  const distance = useSharedValue(0);

  const pan = usePanGesture({
    testID: "reply-swipe",
    enabled: onReply !== undefined,
    activeOffsetX: ACTIVATION_DISTANCE * directionSign,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      "worklet";
      const newDistance = clamp(translationX * directionSign, 0, MAX_DISTANCE);
      if (distance.get() < COMMIT_DISTANCE && newDistance >= COMMIT_DISTANCE) {
        scheduleOnRN(triggerHaptic, "threshold");
      }
      distance.set(newDistance);
    },
    onDeactivate: ({ canceled }) => {
      "worklet";
      if (onReply && !canceled && distance.get() >= COMMIT_DISTANCE) {
        scheduleOnRN(onReply);
      }
      distance.set(withTiming(0, { duration: durations.fadeMs }));
    },
  });

  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: distance.get() * directionSign }],
  }));
  const indicatorStyle = useAnimatedStyle(() => {
    const progress = Math.min(distance.get() / COMMIT_DISTANCE, 1);
    return { opacity: progress, transform: [{ scale: 0.5 + progress / 2 }] };
  });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View style={styles.container}>
        <Animated.View style={[styles.indicator, indicatorStyle]}>
          <Icon
            icon={ArrowBendUpLeftIcon}
            size={20}
            tone="accent"
            weight="fill"
            isDirectional
          />
        </Animated.View>
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { justifyContent: "center" },
  indicator: {
    position: "absolute",
    end: spacing.gutter,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.accent.soft,
  },
}));
