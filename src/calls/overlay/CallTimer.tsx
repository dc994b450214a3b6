import { formatDuration } from "../../i18n/formatting";
import { Text } from "../../ui/Text";
import { useElapsedSeconds } from "../useElapsedSeconds";

export function CallTimer({ joinedAtMs }: { joinedAtMs: number }) {
  return (
    <Text role="timer" variant="caption" tone="success">
      {formatDuration(useElapsedSeconds(joinedAtMs))}
    </Text>
  );
}
