import type { TextProps as NativeTextProps } from "react-native";
import { Text as PaperText } from "react-native-paper";

import { getMaxFontScale } from "./text/typography";
import { type TextStyleOptions, useTextStyle } from "./text/useTextStyle";

export type TextProps = NativeTextProps & Omit<TextStyleOptions, "content">;

/** Interface text. Names, messages and anything else that a user wrote take `UserText`. */
export function Text({
  variant,
  tone,
  align,
  style,
  children,
  ...textProps
}: TextProps) {
  const textStyle = useTextStyle({ variant, tone, align });
  return (
    <PaperText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[textStyle, style]}
      {...textProps}
    >
      {children}
    </PaperText>
  );
}
