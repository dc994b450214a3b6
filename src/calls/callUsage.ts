import { type Call, isLive, type PhoneLeg } from "./call";

export const CUTOFF_WARNING_SECONDS = 60;

export interface CallUsage {
  costCents: number;
  /** The combined rate of the live legs. */
  perMinuteCents: number;
  /** Until the first leg is cut off; null without a limit. */
  remainingSeconds: number | null;
}

/** Advances the server's figures for the numbers that the user pays for by `ageSeconds`. */
export function getCallUsage(call: Call, ageSeconds: number): CallUsage {
  const usage: CallUsage = {
    costCents: call.costCents,
    perMinuteCents: 0,
    remainingSeconds: null,
  };
  for (const leg of getLiveLegs(call)) {
    const limitSeconds = leg.maxDurationSeconds ?? Infinity;
    const durationSeconds =
      leg.durationSeconds === null
        ? 0
        : Math.min(leg.durationSeconds + ageSeconds, limitSeconds);
    usage.costCents +=
      Math.ceil(durationSeconds / 60) * leg.perMinuteCents - leg.costCents;
    usage.perMinuteCents += leg.perMinuteCents;
    if (leg.maxDurationSeconds !== null) {
      usage.remainingSeconds = Math.min(
        usage.remainingSeconds ?? Infinity,
        limitSeconds - durationSeconds,
      );
    }
  }
  return usage;
}

function getLiveLegs(call: Call): PhoneLeg[] {
  return call.peers.filter(isLive).flatMap(({ phoneLeg }) => phoneLeg ?? []);
}
