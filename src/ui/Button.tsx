import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Icon, type IconComponent, type IconWeight } from "./Icon";
import { ScalePressable } from "./ScalePressable";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE } from "./text/typography";
import type { ControlHue } from "./theme/themes";
import {
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from "./theme/tokens";
import { getControlColors } from "./theme/tones";
import { useTheme } from "./theme/useTheme";

const SIZES = {
  large: {
    minHeight: 52,
    paddingVertical: spacing.sm,
    iconSize: 20,
    textVariant: "bodyStrong",
    maxFontScale: MAX_FONT_SCALE,
  },
  medium: {
    minHeight: 44,
    paddingVertical: spacing.xs,
    iconSize: 20,
    textVariant: "secondaryStrong",
    maxFontScale: MAX_FONT_SCALE,
  },
  small: {
    minHeight: 36,
    paddingVertical: spacing.xs,
    iconSize: 16,
    textVariant: "secondaryStrong",
    // It shares a header or a row with a title.
    maxFontScale: MAX_COMPACT_FONT_SCALE,
  },
} as const;

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: "filled" | "soft" | "text";
  hue?: ControlHue;
  size?: keyof typeof SIZES;
  icon?: IconComponent;
  iconWeight?: IconWeight;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "filled",
  hue = "accent",
  size = "large",
  icon,
  iconWeight = "bold",
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { backgroundColor, color } = getControlColors(
    colors,
    hue,
    isDisabled && variant === "filled" ? "soft" : variant,
  );
  const { iconSize, textVariant, maxFontScale, ...dimensions } = SIZES[size];

  return (
    <ScalePressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.touchTarget, style]}
    >
      <View style={[styles.container, dimensions, { backgroundColor }]}>
        <View
          style={[
            styles.content,
            isDisabled && styles.disabled,
            isLoading && styles.hidden,
          ]}
        >
          {icon && (
            <Icon
              icon={icon}
              size={iconSize}
              weight={iconWeight}
              color={color}
            />
          )}
          <Text
            variant={textVariant}
            align="center"
            maxFontSizeMultiplier={maxFontScale}
            style={[styles.label, { color }]}
          >
            {label}
          </Text>
        </View>
        {isLoading && (
          <Spinner
            size={iconSize}
            color={color}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  container: {
    borderRadius: radii.pill,
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
  },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: DISABLED_OPACITY },
  // The label keeps its space while loading, so the button keeps its width.
  hidden: { opacity: 0 },
});
