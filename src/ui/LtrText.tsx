import { StyleSheet } from "react-native";

import { Text, type TextProps } from "./Text";
import { useInterfaceScript } from "./text/useInterfaceScript";

// Android ignores writingDirection and takes the direction of the first strong character.
const LEFT_TO_RIGHT_MARK = "\u200e";

/** Keeps phone numbers, PINs and handles in reading order in a right-to-left layout. */
export function LtrText({ style, children, ...textProps }: TextProps) {
  const { direction } = useInterfaceScript();
  return (
    <Text style={[styles.text, style]} {...textProps}>
      {direction === "rtl" && LEFT_TO_RIGHT_MARK}
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { writingDirection: "ltr" } });
