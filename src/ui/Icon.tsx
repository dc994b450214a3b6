import type { Icon as PhosphorIcon } from "phosphor-react-native";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useInterfaceScript } from "./text/useInterfaceScript";
import { getToneColor, type Tone } from "./theme/tones";
import { useTheme } from "./theme/useTheme";

export type IconComponent = PhosphorIcon;
export type IconSize = 16 | 20 | 24 | 32 | 40;
export type IconWeight = "regular" | "bold" | "fill";

interface IconProps {
  icon: IconComponent;
  size?: IconSize;
  tone?: Tone;
  /** A theme color for which no tone exists. Overrides `tone`. */
  color?: string;
  weight?: IconWeight;
  /** Mirrors the icon in a right-to-left layout: arrows, carets, send. */
  isDirectional?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A decorative icon; the control around it carries the accessibility label. */
export function Icon({
  icon: Glyph,
  size = 24,
  tone = "default",
  color,
  weight = "regular",
  isDirectional = false,
  style,
}: IconProps) {
  const { colors } = useTheme();
  const { direction } = useInterfaceScript();
  const isMirrored = isDirectional && direction === "rtl";
  return (
    <View aria-hidden style={[isMirrored && styles.mirrored, style]}>
      <Glyph
        size={size}
        weight={weight}
        color={color ?? getToneColor(colors, tone)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
