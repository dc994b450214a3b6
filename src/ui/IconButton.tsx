import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Icon, type IconComponent, type IconWeight } from "./Icon";
import { ScalePressable } from "./ScalePressable";
import type { ControlHue } from "./theme/themes";
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, radii } from "./theme/tokens";
import { getControlColors } from "./theme/tones";
import { useTheme } from "./theme/useTheme";

const SIZES = {
  small: { diameter: 36, iconSize: 20 },
  medium: { diameter: 40, iconSize: 20 },
  large: { diameter: 56, iconSize: 24 },
  xlarge: { diameter: 76, iconSize: 32 },
} as const;

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  variant?: "plain" | "soft" | "filled";
  hue?: ControlHue;
  size?: keyof typeof SIZES;
  weight?: IconWeight;
  isDirectional?: boolean;
  /** Draws a secondary action in the muted text color. */
  isMuted?: boolean;
  /** Makes the button a toggle, which is filled while selected. */
  isSelected?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  hue = variant === "filled" ? "accent" : "neutral",
  size = "medium",
  weight,
  isDirectional,
  isMuted = false,
  isSelected,
  isDisabled = false,
  style,
}: IconButtonProps) {
  const { colors } = useTheme();
  const { backgroundColor, color } = getControlColors(
    colors,
    hue,
    isSelected ? "filled" : variant,
  );
  const { diameter, iconSize } = SIZES[size];

  return (
    <ScalePressable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.touchTarget, isDisabled && styles.disabled, style]}
    >
      <View
        style={[
          styles.container,
          { width: diameter, height: diameter, backgroundColor },
        ]}
      >
        <Icon
          icon={icon}
          size={variant === "plain" ? 24 : iconSize}
          weight={weight}
          color={isMuted ? colors.muted : color}
          isDirectional={isDirectional}
        />
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  container: {
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: DISABLED_OPACITY },
});
