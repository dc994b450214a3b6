import { BlurView } from "expo-blur";
import {
  GlassView,
  isGlassEffectAPIAvailable,
  isLiquidGlassAvailable,
} from "expo-glass-effect";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { createThemedStyles } from "./theme/createThemedStyles";
import { useTheme } from "./theme/useTheme";

const BLUR_INTENSITY = 80;

interface GlassSurfaceProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Liquid Glass where iOS offers it; elsewhere a blur, tinted enough to keep text legible. */
export function GlassSurface({ style, children }: GlassSurfaceProps) {
  const { scheme } = useTheme();
  const styles = useStyles();

  if (isLiquidGlassAvailable() && isGlassEffectAPIAvailable()) {
    return (
      <GlassView colorScheme={scheme} style={style}>
        {children}
      </GlassView>
    );
  }
  return (
    <View style={[styles.frame, style]}>
      <BlurView
        tint={scheme}
        intensity={BLUR_INTENSITY}
        style={StyleSheet.absoluteFill}
      />
      <View style={[StyleSheet.absoluteFill, styles.tint]} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: "hidden", borderWidth: 1, borderColor: colors.border },
  tint: { backgroundColor: colors.glass },
}));
