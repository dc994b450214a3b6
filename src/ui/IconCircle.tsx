import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import type { IconComponent } from "./Icon";
import type { ControlHue } from "./theme/themes";
import { radii } from "./theme/tokens";
import { useTheme } from "./theme/useTheme";

const ICON_SIZE_RATIO = 0.46;

interface IconCircleProps {
  icon: IconComponent;
  size: number;
  hue?: ControlHue;
  style?: StyleProp<ViewStyle>;
}

/** A decorative filled icon on a circle of the hue's soft fill. */
export function IconCircle({
  icon: Glyph,
  size,
  hue = "accent",
  style,
}: IconCircleProps) {
  const { soft, text } = useTheme().colors[hue];
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: soft },
        style,
      ]}
    >
      <Glyph
        size={Math.round(size * ICON_SIZE_RATIO)}
        weight="fill"
        color={text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
