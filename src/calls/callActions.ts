import { randomUUID } from "expo-crypto";

import { getErrorMessage } from "../api/getErrorMessage";
import { emitEvent } from "../api/socket";
import { showToast } from "../ui/overlays/toastStore";
import type { Call, CallUser, CallKind } from "./call";
import {
  applyCall,
  endCallLocally,
  selectBoundCalls,
  useCallStore,
} from "./callStore";

function showError(error: unknown): void {
  showToast({ message: getErrorMessage(error), kind: "error" });
}

/** For events that the next synchronization repeats if the server missed them. */
function ignoreError(): void {}

/** The acknowledgement of dialing or answering names this device's session. */
function applyBoundCall(call: Call): void {
  useCallStore.setState({ deviceSessionId: call.deviceSessionId });
  applyCall(call);
}

export async function dialUser(
  callee: CallUser,
  kind: CallKind,
): Promise<void> {
  const pendingCall = { id: randomUUID(), kind, callee };
  const isPending = () => useCallStore.getState().pendingCall === pendingCall;
  useCallStore.setState({ pendingCall, endedCall: null, isMinimized: false });
  try {
    // When two users call each other at once, this is the other user's call.
    const call = await emitEvent("call:invite", {
      callId: pendingCall.id,
      kind,
      calleeId: callee.id,
    });
    applyBoundCall(call);
    if (!isPending()) {
      endCall(call.id);
    } else if (call.ownParticipant.state === "busy") {
      useCallStore.setState({ endedCall: call });
    }
  } catch (error) {
    showError(error);
  }
  if (isPending()) cancelPendingCall();
}

export function cancelPendingCall(): void {
  useCallStore.setState({ pendingCall: null });
}

/** The server holds the user's other call, if there is one. */
export async function answerCall(callId: string): Promise<void> {
  await emitEvent("call:answer", { callId }).then(applyBoundCall, showError);
  publishMediaState();
}

/** Hangs up, cancels or declines. The microphone closes at once, also offline. */
export function endCall(callId: string, { hasFailed = false } = {}): void {
  endCallLocally(callId, { hasFailed });
  emitEvent("call:end", { callId, hasFailed }).catch(ignoreError);
}

export function dismissEndedCall(): void {
  useCallStore.setState({ endedCall: null });
}

export function setCallHeld(callId: string, isHeld: boolean): void {
  emitEvent("call:hold", { callId, isHeld }).then(applyCall, showError);
}

export function setMuted(isMuted: boolean): void {
  useCallStore.setState({ isMuted });
  publishMediaState();
}

export function setSpeakerOn(isSpeakerOn: boolean): void {
  useCallStore.setState({ isSpeakerOn });
}

export function setMinimized(isMinimized: boolean): void {
  useCallStore.setState({ isMinimized });
}

/** Tells the peers of every bound call whether the user is muted. */
export function publishMediaState(): void {
  const state = useCallStore.getState();
  for (const call of selectBoundCalls(state)) {
    emitEvent("call:media", { callId: call.id, isMuted: state.isMuted }).catch(
      ignoreError,
    );
  }
}
