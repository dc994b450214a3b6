import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import type { IconSize } from "./Icon";
import { radii } from "./theme/tokens";
import { useTheme } from "./theme/useTheme";

// The ratio of Paper's arc.
const STROKE_WIDTH_RATIO = 0.1;

interface SpinnerProps {
  size?: IconSize;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export function Spinner({ size = 20, color, style }: SpinnerProps) {
  const { t } = useTranslation("common");
  const { colors } = useTheme();
  const strokeColor = color ?? colors.accent.text;
  const trackStyle = {
    width: size,
    height: size,
    borderWidth: size * STROKE_WIDTH_RATIO,
    borderColor: strokeColor,
  };
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.track, trackStyle]} />
      <ActivityIndicator
        aria-label={t("loading")}
        size={size}
        color={strokeColor}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center" },
  // Keeps the spinner visible while its arc is at its shortest.
  track: { position: "absolute", borderRadius: radii.pill, opacity: 0.25 },
});
