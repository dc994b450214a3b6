import { Text } from "../../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../../ui/text/typography";

interface RowTimestampProps {
  text: string;
  isHighlighted?: boolean;
}

/** Grows less than the row's title, which needs the width at large text sizes. */
export function RowTimestamp({ text, isHighlighted }: RowTimestampProps) {
  return (
    <Text
      variant="caption"
      tone={isHighlighted ? "accent" : "muted"}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    >
      {text}
    </Text>
  );
}
