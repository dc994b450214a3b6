import { useEffect, useState } from "react";

import { formatDuration } from "../../i18n/formatting";
import { Text } from "../../ui/Text";

/** Shorter than a second, so that timer drift never skips a displayed value. */
const UPDATE_INTERVAL_MS = 250;

function getElapsedSeconds(startMs: number): number {
  return Math.floor((Date.now() - startMs) / 1000);
}

export function CallTimer({ joinedAtMs }: { joinedAtMs: number }) {
  const [elapsedSeconds, setElapsedSeconds] = useState(() =>
    getElapsedSeconds(joinedAtMs),
  );

  useEffect(() => {
    const interval = setInterval(
      () => setElapsedSeconds(getElapsedSeconds(joinedAtMs)),
      UPDATE_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [joinedAtMs]);

  return (
    <Text role="timer" variant="caption" tone="success">
      {formatDuration(elapsedSeconds)}
    </Text>
  );
}
