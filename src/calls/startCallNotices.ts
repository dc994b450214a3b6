import { i18n } from "../i18n/i18n";
import type { Services } from "../services/Services";
import { showToast } from "../ui/overlays/toastStore";
import { type Call, isLive, type Participant } from "./call";
import {
  type CallStoreState,
  getAgeSeconds,
  selectBoundCalls,
  selectCurrentCall,
  selectIncomingCall,
  useCallStore,
} from "./callStore";
import { CUTOFF_WARNING_SECONDS, getCallUsage } from "./callUsage";
import { formatPartyName } from "./partyNames";

/** The server reports whole seconds, so the remaining time can rise without a top-up. */
const ROUNDING_MARGIN_SECONDS = 2;

function hasWaitingCall(state: CallStoreState): boolean {
  return Boolean(selectCurrentCall(state) && selectIncomingCall(state));
}

function listDepartedPeers(
  call: Call | undefined,
  previousState: CallStoreState,
): Participant[] {
  const previousPeers = previousState.calls.flatMap(({ peers }) =>
    peers.filter(isLive),
  );
  return (call?.peers ?? []).filter(
    (peer) => !isLive(peer) && previousPeers.some(({ id }) => id === peer.id),
  );
}

function showDeparture(peer: Participant): void {
  const hasJoined = peer.state === "left" || peer.state === "failed";
  showToast({
    kind: "info",
    message: i18n.t(hasJoined ? "notices.left" : "notices.notJoined", {
      ns: "calls",
      name: formatPartyName(peer),
    }),
  });
}

function getSecondsUntilCutoff(state: CallStoreState): number {
  return Math.min(
    ...selectBoundCalls(state)
      .filter((call) => call.state !== "ringing")
      .map(
        (call) =>
          getCallUsage(call, getAgeSeconds(call)).remainingSeconds ?? Infinity,
      ),
  );
}

/** Tells a user who is in a call about a waiting call, a departure or an imminent cut-off. */
export function startCallNotices({ callAudio }: Services): () => void {
  let cutoffTimer: ReturnType<typeof setTimeout> | undefined;
  let hasWarned = false;

  function checkCutoff() {
    clearTimeout(cutoffTimer);
    const remainingSeconds = getSecondsUntilCutoff(useCallStore.getState());
    if (Number.isFinite(remainingSeconds))
      cutoffTimer = setTimeout(checkCutoff, 1_000);
    if (remainingSeconds <= CUTOFF_WARNING_SECONDS && !hasWarned) {
      hasWarned = true;
      callAudio.playAlert();
      if (useCallStore.getState().isMinimized) {
        showToast({
          kind: "info",
          message: i18n.t("notices.cutoff", { ns: "calls" }),
        });
      }
    } else if (
      remainingSeconds >
      CUTOFF_WARNING_SECONDS + ROUNDING_MARGIN_SECONDS
    ) {
      hasWarned = false;
    }
  }

  return useCallStore.subscribe((state, previousState) => {
    if (hasWaitingCall(state) && !hasWaitingCall(previousState))
      callAudio.playAlert();
    listDepartedPeers(selectCurrentCall(state), previousState).forEach(
      showDeparture,
    );
    checkCutoff();
  });
}
