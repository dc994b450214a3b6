import type { ReactNode } from "react";
import {
  type AccessibilityProps,
  type StyleProp,
  View,
  type ViewProps,
  type ViewStyle,
} from "react-native";
import { TouchableRipple } from "react-native-paper";

import { triggerHaptic } from "./haptics";
import { useTheme } from "./theme/useTheme";

export type HighlightPressableProps = AccessibilityProps & {
  onPress?: () => void;
  onLongPress?: () => void;
  onAccessibilityAction?: ViewProps["onAccessibilityAction"];
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
};

/** A row that highlights while pressed. Without a handler it is a plain view. */
export function HighlightPressable({
  onPress,
  onLongPress,
  isDisabled,
  style,
  children,
  ...viewProps
}: HighlightPressableProps) {
  const { colors } = useTheme();

  if (!onPress && !onLongPress) {
    return (
      <View style={style} {...viewProps}>
        {children}
      </View>
    );
  }

  function handleLongPress() {
    triggerHaptic("longPress");
    onLongPress?.();
  }

  return (
    <TouchableRipple
      accessibilityRole="button"
      disabled={isDisabled}
      onPress={onPress}
      onLongPress={onLongPress && handleLongPress}
      rippleColor={colors.indicator}
      underlayColor={colors.indicator}
      {...viewProps}
    >
      <View style={style}>{children}</View>
    </TouchableRipple>
  );
}
