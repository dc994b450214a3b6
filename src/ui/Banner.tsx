import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import type { ButtonAction } from "./Button";
import { Icon, type IconComponent } from "./Icon";
import { ScalePressable } from "./ScalePressable";
import { Text } from "./Text";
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
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  hue = "warning",
  icon,
  action,
  style,
}: BannerProps) {
  const { soft: backgroundColor, text: color } = useTheme().colors[hue];
  const isLargeText = useIsLargeText();
  useAnnouncement(message);
  const borderColor = applyOpacity(color, 0.2);

  return (
    <View style={[styles.banner, { backgroundColor, borderColor }, style]}>
      {icon && <Icon icon={icon} size={20} weight="fill" color={color} />}
      <View style={[styles.content, !isLargeText && styles.inlineContent]}>
        <Text
          role="alert"
          aria-live="polite"
          variant="secondary"
          style={[styles.message, { color }]}
        >
          {message}
        </Text>
        {action && (
          <ScalePressable
            onPress={action.onPress}
            style={[styles.action, !isLargeText && styles.inlineAction]}
          >
            <Text
              variant="secondaryStrong"
              align={isLargeText ? "start" : "end"}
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
  inlineAction: { maxWidth: "40%", justifyContent: "center" },
});
