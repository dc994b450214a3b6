import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { useEffect } from "react";
import { AccessibilityInfo, Pressable, View } from "react-native";
import Animated, { FadeInUp, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "../Icon";
import { Text } from "../Text";
import { createThemedStyles } from "../theme/createThemedStyles";
import { ThemeScope } from "../theme/ThemeScope";
import {
  durations,
  radii,
  SCREEN_HEADER_HEIGHT,
  spacing,
} from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { dismissToast, useToastStore } from "./toastStore";

const ICON_PROPS_BY_KIND = {
  info: { icon: InfoIcon, tone: "accent" },
  success: { icon: CheckCircleIcon, tone: "success" },
  error: { icon: WarningCircleIcon, tone: "danger" },
} as const;

export function ToastHost() {
  const styles = useStyles();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const { toast, topOffset } = useToastStore();
  // Below the header, whose back button and actions stay reachable.
  const top = insets.top + SCREEN_HEADER_HEIGHT + topOffset;

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, durations.toastMs);
    return () => {
      clearTimeout(timer);
    };
  }, [toast]);

  return (
    <View
      testID="toast-host"
      pointerEvents="box-none"
      style={[styles.host, { top }]}
    >
      {toast && (
        <Animated.View
          entering={FadeInUp.duration(durations.fadeMs)}
          exiting={FadeOut.duration(durations.fadeMs)}
          style={styles.bounds}
        >
          <Pressable role="alert" onPress={dismissToast} style={styles.toast}>
            <ThemeScope scheme={scheme === "dark" ? "light" : "dark"}>
              <Icon
                {...ICON_PROPS_BY_KIND[toast.kind]}
                size={20}
                weight="fill"
              />
              <Text variant="secondaryStrong" style={styles.message}>
                {toast.message}
              </Text>
            </ThemeScope>
          </Pressable>
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  host: {
    position: "absolute",
    start: spacing.gutter,
    end: spacing.gutter,
    alignItems: "center",
    paddingTop: spacing.sm,
  },
  bounds: { maxWidth: "100%" },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.bubble,
    // Inverted, to stand out from the content that it covers.
    backgroundColor: colors.neutral.fill,
  },
  message: { flexShrink: 1 },
}));
