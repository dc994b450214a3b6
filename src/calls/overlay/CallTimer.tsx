import { formatDuration } from "../../i18n/formatting";
import { Text } from "../../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../../ui/text/typography";
import { useElapsedSeconds } from "../useElapsedSeconds";

export function CallTimer({ joinedAtMs }: { joinedAtMs: number }) {
  return (
    <Text
      role="timer"
      variant="caption"
      tone="success"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    >
      {formatDuration(useElapsedSeconds(joinedAtMs))}
    </Text>
  );
}
