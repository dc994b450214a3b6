import type { TFunction } from "i18next";

import { type Call, isStartedByViewer } from "../call";
import { getCallOutcome } from "../callOutcome";

type Translate = TFunction<"calls">;

/** The duration of an answered call, otherwise why it was not answered. */
function describeResult(call: Call, t: Translate): string | null {
  const { durationSeconds } = call;
  if (durationSeconds === null) {
    const outcome = getCallOutcome(call);
    return outcome === "missed" ? null : t(`outcomes.${outcome}`);
  }
  return durationSeconds < 60
    ? t("history.seconds", { value: durationSeconds })
    : t("history.minutes", { value: Math.round(durationSeconds / 60) });
}

function joinParts(parts: (string | null)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** For example "Voice · 6 min". */
export function summarizeCall(call: Call, t: Translate): string {
  return joinParts([t(`kinds.${call.kind}`), describeResult(call, t)]);
}

/** For example "Incoming voice call · 6 min". */
export function describeCall(call: Call, t: Translate): string {
  const direction = isStartedByViewer(call) ? "outgoing" : "incoming";
  const prefix = getCallOutcome(call) === "missed" ? "missed" : direction;
  return joinParts([t(`${prefix}.${call.kind}`), describeResult(call, t)]);
}
