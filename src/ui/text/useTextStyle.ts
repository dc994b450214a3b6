import type { TextStyle } from "react-native";

import { getTextDirection } from "../../i18n/direction";
import { getToneColor, type Tone } from "../theme/tones";
import { useTheme } from "../theme/useTheme";
import { getFontStyle } from "./fonts";
import { getContentTypeface } from "./typefaces";
import type { TextVariant } from "./typography";
import { useInterfaceScript } from "./useInterfaceScript";

/** `start` and `end` follow the layout; `content` follows the text's own direction. */
type TextAlignment = "start" | "center" | "end" | "content";

export interface TextStyleOptions {
  variant?: TextVariant;
  tone?: Tone;
  align?: TextAlignment;
  /** Text written by a user, which then decides the typeface and writing direction. */
  content?: string;
}

export function useTextStyle({
  variant = "body",
  tone = "default",
  align = "start",
  content,
}: TextStyleOptions = {}): TextStyle {
  const { colors } = useTheme();
  const script = useInterfaceScript();
  const typeface = content
    ? getContentTypeface(content, script.typeface)
    : script.typeface;
  // Content without letters, such as a phone number, reads left to right in every language.
  const direction = content
    ? (getTextDirection(content) ?? "ltr")
    : script.direction;
  const contentAlignment = direction === script.direction ? "start" : "end";

  return {
    ...getFontStyle(variant, typeface),
    color: getToneColor(colors, tone),
    textAlign: align === "content" ? contentAlignment : align,
    writingDirection: direction,
  };
}
