import type { StatsReport } from "../../services/WebRtc";

export type ConnectionQuality = "good" | "fair" | "poor";

export interface ConnectionStats {
  isPeerSpeaking: boolean;
  isUserSpeaking: boolean;
  roundTripSeconds: number;
  /** The share of the user's audio packets that the peer did not receive. */
  lossFraction: number;
}

const SPEAKING_AUDIO_LEVEL = 0.02;
const SUSPEND_VIDEO_AFTER_MS = 5_000;
const RESUME_VIDEO_AFTER_MS = 15_000;

export function parseStats(report: StatsReport): ConnectionStats {
  const stats = {
    isPeerSpeaking: false,
    isUserSpeaking: false,
    roundTripSeconds: 0,
    lossFraction: 0,
  };
  report.forEach(
    ({ type, kind, audioLevel = 0, roundTripTime = 0, fractionLost = 0 }) => {
      if (kind !== "audio") return;
      if (type === "inbound-rtp")
        stats.isPeerSpeaking = audioLevel > SPEAKING_AUDIO_LEVEL;
      if (type === "media-source")
        stats.isUserSpeaking = audioLevel > SPEAKING_AUDIO_LEVEL;
      if (type === "remote-inbound-rtp") {
        stats.roundTripSeconds = roundTripTime;
        stats.lossFraction = fractionLost;
      }
    },
  );
  return stats;
}

/** Rates the best connection: one bad connection out of two is that peer's problem. */
export function getQuality(connections: ConnectionStats[]): ConnectionQuality {
  const isWithin = (maxRoundTripSeconds: number, maxLossFraction: number) =>
    connections.some(
      ({ roundTripSeconds, lossFraction }) =>
        roundTripSeconds <= maxRoundTripSeconds &&
        lossFraction <= maxLossFraction,
    );
  if (isWithin(0.4, 0.03)) return "good";
  return isWithin(1, 0.12) ? "fair" : "poor";
}

/** `durationMs` is how long the connection has been poor, or has not been. */
export function shouldSuspendVideo(
  isSuspended: boolean,
  { isPoor, durationMs }: { isPoor: boolean; durationMs: number },
): boolean {
  const delayMs = isPoor ? SUSPEND_VIDEO_AFTER_MS : RESUME_VIDEO_AFTER_MS;
  return durationMs >= delayMs ? isPoor : isSuspended;
}
