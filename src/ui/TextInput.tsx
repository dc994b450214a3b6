import type { ComponentProps } from "react";
import { StyleSheet, TextInput as NativeTextInput } from "react-native";

import { getMaxFontScale } from "./text/typography";
import { type TextStyleOptions, useTextStyle } from "./text/useTextStyle";
import { useTheme } from "./theme/useTheme";

export type TextInputProps = ComponentProps<typeof NativeTextInput> &
  Pick<TextStyleOptions, "variant" | "align">;

/** A themed input without a frame, for composite fields. Forms take `TextField`. */
export function TextInput({
  variant,
  align,
  style,
  ...inputProps
}: TextInputProps) {
  const { scheme, colors } = useTheme();
  const textStyle = useTextStyle({ variant, align, content: inputProps.value });
  // On iOS a line height shifts the text of a single-line input off center.
  const lineHeight = inputProps.multiline ? textStyle.lineHeight : undefined;
  // Without `align`, the platform aligns typed text by its own direction.
  const textAlign = align && textStyle.textAlign;

  return (
    <NativeTextInput
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      placeholderTextColor={colors.muted}
      selectionColor={colors.accent.fill}
      style={[styles.input, { ...textStyle, lineHeight, textAlign }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // The surrounding frame shows focus.
  input: { minWidth: 0, padding: 0, outlineStyle: "solid", outlineWidth: 0 },
});
