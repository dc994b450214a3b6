import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";

import { getToneColor, type Tone } from "./theme/tones";
import { useTheme } from "./theme/useTheme";

type TextSpanProps = NativeTextProps & { tone?: Tone };

/** A colored run inside `Text` or `UserText` that inherits the parent's font. */
export function TextSpan({
  tone = "default",
  style,
  ...textProps
}: TextSpanProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      style={[{ color: getToneColor(colors, tone) }, style]}
      {...textProps}
    />
  );
}
