import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { durations, radii } from "../../ui/theme/tokens";
import { applyOpacity } from "../../ui/theme/tones";

const TIMING = { duration: durations.fadeMs };

/** Outlines an avatar, and lights up while its owner speaks. */
export function SpeakingRing({
  isSpeaking,
  children,
}: {
  isSpeaking: boolean;
  children: ReactNode;
}) {
  const styles = useStyles();
  const glowStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSpeaking ? 1 : 0, TIMING),
    transform: [{ scale: withTiming(isSpeaking ? 1.24 : 1, TIMING) }],
  }));

  return (
    <View>
      <Animated.View style={[styles.glow, glowStyle]} />
      <View style={[styles.outline, isSpeaking && styles.speakingOutline]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  glow: {
    position: "absolute",
    inset: 0,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.onMedia, 0.2),
  },
  outline: {
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: applyOpacity(colors.onMedia, 0.15),
  },
  speakingOutline: { borderColor: colors.onMedia },
}));
