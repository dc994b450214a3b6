import { selectCurrentCall, useCallStore } from "../callStore";
import { useMediaStore } from "../mediaStore";
import { getQuality, parseStats, shouldSuspendVideo } from "./connectionStats";
import type { PeerSession } from "./PeerSession";

const POLL_INTERVAL_MS = 400;

/** Stores who is speaking and the connection quality. `sessions` is read on every poll. */
export function startStatsMonitor(
  sessions: ReadonlyMap<string, PeerSession>,
): () => void {
  let isStopped = false;
  let period = { isPoor: false, startMs: Date.now() };

  async function pollStats() {
    const connections = await Promise.all(
      [...sessions].map(async ([id, session]) => ({
        id,
        ...parseStats(await session.getStats()),
      })),
    );
    if (isStopped || connections.length === 0) return;

    const quality = getQuality(connections);
    const isPoor = quality === "poor";
    if (isPoor !== period.isPoor) period = { isPoor, startMs: Date.now() };
    const speakingIds = connections
      .filter((stats) => stats.isPeerSpeaking)
      .map(({ id }) => id);
    const bridgeId = selectCurrentCall(useCallStore.getState())?.bridgeId;
    useMediaStore.setState((state) => ({
      quality,
      speakingIds,
      isUserSpeaking: connections.some((stats) => stats.isUserSpeaking),
      audibleBridgeId:
        speakingIds.find((id) => id === bridgeId) ?? state.audibleBridgeId,
      isVideoSuspended: shouldSuspendVideo(state.isVideoSuspended, {
        isPoor,
        durationMs: Date.now() - period.startMs,
      }),
    }));
  }

  // A connection can close during a poll, which then fails.
  const interval = setInterval(
    () => void pollStats().catch(() => undefined),
    POLL_INTERVAL_MS,
  );
  return () => {
    isStopped = true;
    clearInterval(interval);
  };
}
