import { randomUUID } from "expo-crypto";

import { emitEvent } from "../api/socket";
import { showErrorToast } from "../connection/showErrorToast";
import type { Call, CallKind, Party } from "./call";
import {
  applyCall,
  cancelPendingCall,
  endCallLocally,
  useCallStore,
} from "./callStore";

/** The acknowledgement of dialing or answering names this device's session. */
function applyBoundCall(call: Call): void {
  useCallStore.setState({ deviceSessionId: call.deviceSessionId });
  applyCall(call);
}

function sendInvitation(
  callId: string,
  kind: CallKind,
  { user, phoneLeg }: Party,
) {
  return emitEvent("call:invite", {
    callId,
    kind,
    calleeId: user?.id,
    phone: phoneLeg?.phone,
    expectedPerMinuteCents: phoneLeg?.perMinuteCents,
  });
}

/** A video call starts on the speaker, without waiting for the camera. */
function setInitialMedia(
  callId: string,
  { isVideo }: { isVideo: boolean },
): void {
  setCameraOn(callId, isVideo);
  if (isVideo) setSpeakerOn(true);
}

export async function dialParty(callee: Party, kind: CallKind): Promise<void> {
  const pendingCall = { id: randomUUID(), callee };
  const isVideo = kind === "app_video";
  const isPending = () => useCallStore.getState().pendingCall === pendingCall;
  useCallStore.setState({ pendingCall, endedCall: null, isMinimized: false });
  setInitialMedia(pendingCall.id, { isVideo });
  try {
    // When two users call each other at once, this is the other user's call.
    const call = await sendInvitation(pendingCall.id, kind, callee);
    setInitialMedia(call.id, { isVideo });
    applyBoundCall(call);
    if (!isPending()) {
      endCall(call.id);
    } else if (call.ownParticipant.state === "busy") {
      useCallStore.setState({ endedCall: call });
    }
  } finally {
    if (isPending()) cancelPendingCall();
  }
}

/** The server holds the user's other call, if there is one. */
export async function answerCall(
  callId: string,
  { isVideo }: { isVideo: boolean },
): Promise<void> {
  setInitialMedia(callId, { isVideo });
  applyBoundCall(await emitEvent("call:answer", { callId }));
}

export function addParty(call: Call, party: Party): void {
  sendInvitation(call.id, call.kind, party).then(applyCall, showErrorToast);
}

/** Hangs up, cancels or declines. The microphone closes at once, also offline. */
export function endCall(callId: string, { hasFailed = false } = {}): void {
  endCallLocally(callId, { hasFailed });
  // The next synchronization repeats the event if the server missed it.
  emitEvent("call:end", { callId, hasFailed }).catch(() => undefined);
}

export function dismissEndedCall(): void {
  useCallStore.setState({ endedCall: null });
}

export function setCallHeld(callId: string, isHeld: boolean): void {
  emitEvent("call:hold", { callId, isHeld }).then(applyCall, showErrorToast);
}

export function sendTone(callId: string, digit: string): void {
  emitEvent("call:tone", { callId, digit }).catch(showErrorToast);
}

export function setMuted(isMuted: boolean): void {
  useCallStore.setState({ isMuted });
}

export function setSpeakerOn(isSpeakerOn: boolean): void {
  useCallStore.setState({ isSpeakerOn, isSpeakerPending: false });
}

/** The choice is per call, so that swapping never shows the user to someone unexpectedly. */
export function setCameraOn(callId: string, isCameraOn: boolean): void {
  useCallStore.setState(({ cameraCallIds }) => ({
    cameraCallIds: isCameraOn
      ? [...cameraCallIds, callId]
      : cameraCallIds.filter((id) => id !== callId),
    isSpeakerPending: isCameraOn,
  }));
}

export function flipCamera(): void {
  useCallStore.setState(({ camera }) => ({
    camera: camera === "frontCamera" ? "backCamera" : "frontCamera",
  }));
}

export function setMinimized(isMinimized: boolean): void {
  useCallStore.setState({ isMinimized });
}
