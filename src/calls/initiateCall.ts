import type { Services } from "../services/Services";
import { type CallKind, getParties, getPartyId, type Party } from "./call";
import { dialParty, setMinimized } from "./callActions";
import { checkCallPreconditions } from "./callPreconditions";
import { useCallStore } from "./callStore";

/** Dials `callee`, or returns to a call that already includes them. Rejects with the server's `ApiError`. */
export async function initiateCall(
  services: Services,
  callee: Party,
  kind: CallKind,
): Promise<void> {
  const isVideo = kind === "app_video";
  if (!(await checkCallPreconditions(services, { isVideo }))) return;

  const { calls, pendingCall } = useCallStore.getState();
  const partyIds = calls.flatMap(getParties).map(getPartyId);
  if (pendingCall || partyIds.includes(getPartyId(callee))) setMinimized(false);
  else await dialParty(callee, kind);
}
