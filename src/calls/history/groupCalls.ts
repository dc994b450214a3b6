import dayjs from "dayjs";

import { type Call, getPartyId, isStartedByViewer } from "../call";
import { getCallOutcome } from "../callOutcome";

export interface CallGroup {
  /** Newest first. */
  calls: [Call, ...Call[]];
  isFirstOfDay: boolean;
}

function getGroupKey(call: Call): string {
  const partyIds = call.peers.map(getPartyId).sort();
  return [...partyIds, isStartedByViewer(call), getCallOutcome(call)].join();
}

/** Merges adjacent calls with the same peers, direction and outcome on one local day. */
export function groupCalls(calls: Call[]): CallGroup[] {
  const groups: CallGroup[] = [];
  for (const call of calls) {
    const group = groups.at(-1);
    const isSameDay =
      group && dayjs(call.startedAt).isSame(group.calls[0].startedAt, "day");
    if (isSameDay && getGroupKey(call) === getGroupKey(group.calls[0])) {
      group.calls.push(call);
    } else {
      groups.push({ calls: [call], isFirstOfDay: !isSameDay });
    }
  }
  return groups;
}
