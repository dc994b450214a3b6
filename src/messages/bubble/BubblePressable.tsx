import { useContext } from "react";
import { useTranslation } from "react-i18next";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { BubbleContext } from "./BubbleContext";

const LONG_PRESS_DELAY_MS = 350;

type BubblePressableProps = Omit<PressableProps, "style"> & {
  style?: StyleProp<ViewStyle>;
};

/** A part of a message. Long-press opens the menu, and screen readers get an action for each gesture. */
export function BubblePressable({
  style,
  onPress,
  ...pressableProps
}: BubblePressableProps) {
  const { t } = useTranslation("messages");
  const { openMenu, startReply } = useContext(BubbleContext);

  return (
    <Pressable
      role={onPress ? "button" : undefined}
      accessibilityActions={[
        ...(startReply ? [{ name: "reply", label: t("actions.reply") }] : []),
        { name: "longpress", label: t("actions.title") },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === "reply" ? startReply?.() : openMenu?.()
      }
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={openMenu}
      onPress={onPress}
      style={({ pressed }) => [style, pressed && onPress && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
