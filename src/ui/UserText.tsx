import { Text as PaperText } from "react-native-paper";

import type { TextProps } from "./Text";
import { getMaxFontScale } from "./text/typography";
import { useTextStyle } from "./text/useTextStyle";

type UserTextProps = TextProps & { text: string };

/**
 * Text written by a user: `text` decides the writing direction and the typeface.
 * Pass `children` to render a formatted version of the same text.
 */
export function UserText({
  text,
  variant,
  tone,
  align,
  style,
  children,
  ...textProps
}: UserTextProps) {
  const textStyle = useTextStyle({ variant, tone, align, content: text });
  return (
    <PaperText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[textStyle, style]}
      {...textProps}
    >
      {children ?? text}
    </PaperText>
  );
}
