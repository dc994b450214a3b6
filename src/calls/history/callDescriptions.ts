import type { TFunction } from "i18next";

import { formatCents } from "../../i18n/formatting";
import { joinDetails } from "../../i18n/joinDetails";
import { type Call, isStartedByViewer } from "../call";
import { getCallOutcome } from "../callOutcome";
import type { CallGroup } from "./groupCalls";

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

function formatCost(costCents: number): string | null {
  return costCents > 0 ? formatCents(costCents) : null;
}

/** The totals of a group, for example "Landline · 12 min · $0.24". */
export function summarizeCalls(
  calls: CallGroup["calls"],
  t: Translate,
): string {
  const total = calls.reduce((sum, call) => ({
    ...sum,
    costCents: sum.costCents + call.costCents,
    durationSeconds:
      sum.durationSeconds === null
        ? null
        : sum.durationSeconds + (call.durationSeconds ?? 0),
  }));
  const leg = total.peers[0]?.phoneLeg;
  return joinDetails([
    t(`kinds.${leg?.lineType ?? total.kind}`),
    describeResult(total, t),
    formatCost(total.costCents) ??
      (leg?.perMinuteCents === 0 && t("history.free")),
  ]);
}

/** For example "Incoming voice call · 6 min". */
export function describeCall(call: Call, t: Translate): string {
  const direction = isStartedByViewer(call) ? "outgoing" : "incoming";
  const prefix = getCallOutcome(call) === "missed" ? "missed" : direction;
  return joinDetails([
    t(`${prefix}.${call.kind}`),
    describeResult(call, t),
    formatCost(call.costCents),
  ]);
}
