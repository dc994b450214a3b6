import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Icon, type IconComponent } from "./Icon";
import { ScalePressable } from "./ScalePressable";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { MAX_COMPACT_FONT_SCALE } from "./text/typography";
import type { ControlHue } from "./theme/themes";
import { MIN_TOUCH_SIZE, radii, spacing } from "./theme/tokens";
import { useTheme } from "./theme/useTheme";

interface ChipProps {
  label: string;
  icon?: IconComponent;
  hue?: ControlHue;
  onPress?: () => void;
  /** Makes the chip a toggle, whose icon is filled while selected. */
  isSelected?: boolean;
  /** Replaces `icon` with a spinner and ignores presses. */
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  icon,
  hue = "neutral",
  onPress,
  isSelected,
  isLoading = false,
  accessibilityLabel,
  style,
}: ChipProps) {
  const { soft: backgroundColor, text: color } = useTheme().colors[hue];
  const content = (
    <View style={[styles.container, { backgroundColor }]}>
      {isLoading && <Spinner size={16} color={color} />}
      {icon && !isLoading && (
        <Icon
          icon={icon}
          size={16}
          weight={isSelected ? "fill" : "regular"}
          color={color}
        />
      )}
      <Text
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={[styles.label, { color }]}
      >
        {label}
      </Text>
    </View>
  );

  if (!onPress) {
    return <View style={style}>{content}</View>;
  }
  return (
    <ScalePressable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      style={[styles.touchTarget, style]}
    >
      {content}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  container: {
    minHeight: 28,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
