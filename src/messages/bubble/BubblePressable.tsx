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
  /** Screen reader actions for targets inside this element, which it hides. */
  innerActions?: { label: string; onPress: () => void }[];
};

/** A part of a message. Long-press opens the menu, and screen readers get an action for each gesture. */
export function BubblePressable({
  style,
  onPress,
  innerActions = [],
  ...pressableProps
}: BubblePressableProps) {
  const { t } = useTranslation("messages");
  const { openMenu, startReply } = useContext(BubbleContext);
  const actions = [
    ...innerActions.map((action) => ({ name: action.label, ...action })),
    { name: "reply", label: t("actions.reply"), onPress: startReply },
    { name: "longpress", label: t("actions.title"), onPress: openMenu },
  ].filter((action) => action.onPress);

  return (
    <Pressable
      role={onPress ? "button" : undefined}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ name }) => name === nativeEvent.actionName)?.onPress?.()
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
