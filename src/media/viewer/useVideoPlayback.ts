import { useEventListener } from "expo";
import type { VideoPlayer } from "expo-video";
import { useEffect, useState } from "react";

const TIME_UPDATE_INTERVAL_SECONDS = 0.1;

/** Never reads `player` while rendering, because a released player throws. */
export function useVideoPlayback(player: VideoPlayer) {
  const [isPlaying, setIsPlaying] = useState(false);
  const [positionMs, setPositionMs] = useState(0);

  function seekTo(timeMs: number) {
    player.currentTime = timeMs / 1000;
    setPositionMs(timeMs);
  }

  useEventListener(player, "playingChange", (event) =>
    setIsPlaying(event.isPlaying),
  );
  useEventListener(player, "timeUpdate", (event) =>
    setPositionMs(event.currentTime * 1000),
  );
  useEventListener(player, "playToEnd", () => {
    player.pause();
    seekTo(0);
  });
  useEffect(() => {
    player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
    setIsPlaying(player.playing);
    setPositionMs(0);
  }, [player]);

  return {
    isPlaying,
    positionMs,
    seekTo,
    togglePlayback: () => (isPlaying ? player.pause() : player.play()),
  };
}
