import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import type { ButtonAction } from "./Button";
import { Icon, type IconComponent } from "./Icon";
import { ScalePressable } from "./ScalePressable";
import { Text } from "./Text";
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE } from "./text/typography";
import { useIsLargeText } from "./text/useIsLargeText";
import type { ControlHue } from "./theme/themes";
import { MIN_TOUCH_SIZE, radii, spacing } from "./theme/tokens";
import { applyOpacity } from "./theme/tones";
import { useTheme } from "./theme/useTheme";
import { useAnnouncement } from "./useAnnouncement";

interface BannerProps {
  message: string;
  hue?: ControlHue;
  icon?: IconComponent;
  action?: ButtonAction;
  /** Limits text scaling, for a lasting banner that does not scroll away. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  hue = "warning",
  icon,
  action,
  isCompact = false,
  style,
}: BannerProps) {
  const { soft: backgroundColor, text: color } = useTheme().colors[hue];
  const isStacked = useIsLargeText() && !isCompact;
  const maxFontScale = isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE;
  useAnnouncement(message);
  const borderColor = applyOpacity(color, 0.2);

  return (
    <View style={[styles.banner, { backgroundColor, borderColor }, style]}>
      {icon && <Icon icon={icon} size={20} weight="fill" color={color} />}
      <View style={[styles.content, !isStacked && styles.inlineContent]}>
        <Text
          role="alert"
          aria-live="polite"
          variant="secondary"
          maxFontSizeMultiplier={maxFontScale}
          style={[styles.message, { color }]}
        >
          {message}
        </Text>
        {action && (
          <ScalePressable
            onPress={action.onPress}
            style={[
              styles.action,
              isStacked ? styles.stackedAction : styles.inlineAction,
            ]}
          >
            <Text
              variant="secondaryStrong"
              maxFontSizeMultiplier={maxFontScale}
              align={isStacked ? "start" : "end"}
              style={{ color }}
            >
              {action.label}
            </Text>
          </ScalePressable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
  },
  content: { flex: 1 },
  inlineContent: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: 10 },
  action: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  stackedAction: { paddingBottom: 10 },
  inlineAction: { maxWidth: "40%", justifyContent: "center" },
});
