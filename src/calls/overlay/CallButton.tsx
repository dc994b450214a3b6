import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "../../ui/IconButton";
import { Text } from "../../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../../ui/text/typography";

/** A round control with a caption. */
export function CallButton({
  size = "large",
  style,
  ...buttonProps
}: ComponentProps<typeof IconButton>) {
  return (
    <View style={[styles.container, style]}>
      <IconButton variant="soft" size={size} weight="fill" {...buttonProps} />
      <Text
        aria-hidden
        variant={size === "xlarge" ? "secondary" : "caption"}
        tone="muted"
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {buttonProps.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: "center", gap: 6 },
});
