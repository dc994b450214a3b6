import { create } from "zustand";

import type { CameraSource } from "../services/WebRtc";
import {
  type Call,
  isIncoming,
  isLive,
  isSendingVideo,
  type Party,
} from "./call";
import { isUnsuccessful } from "./callOutcome";
import { getCallUsage } from "./callUsage";

/** Times are on the device's clock, which may differ from the server's. */
export interface LiveCall extends Call {
  joinedAtMs: number | null;
  receivedAtMs: number;
}

export interface CallStoreState {
  deviceSessionId: string | null;
  /** An outgoing call that the server has not acknowledged yet. */
  pendingCall: { id: string; callee: Party } | null;
  /** The calls that ring on this device or are bound to it, oldest first. */
  calls: LiveCall[];
  /** The call whose end state is on screen. */
  endedCall: Call | null;
  /** The user's participants that have ended, which a late event must not revive. */
  endedParticipantIds: string[];
  /** The calls in which the user has turned the camera on. */
  cameraCallIds: string[];
  camera: CameraSource;
  isMuted: boolean;
  isSpeakerOn: boolean;
  /** The speaker turns on once the camera has opened, so a camera failure keeps the audio route. */
  isSpeakerPending: boolean;
  isMinimized: boolean;
  isInPictureInPicture: boolean;
}

const MAX_ENDED_PARTICIPANT_COUNT = 50;

const INITIAL_CONTROLS = {
  cameraCallIds: [],
  camera: "frontCamera",
  isMuted: false,
  isSpeakerOn: false,
  isSpeakerPending: false,
  isMinimized: false,
} satisfies Partial<CallStoreState>;

export const useCallStore = create<CallStoreState>(() => ({
  deviceSessionId: null,
  pendingCall: null,
  calls: [],
  endedCall: null,
  endedParticipantIds: [],
  isInPictureInPicture: false,
  ...INITIAL_CONTROLS,
}));

/** The calls that the user dialed or answered on this device. */
export function selectBoundCalls({ calls }: CallStoreState): LiveCall[] {
  return calls.filter((call) => !isIncoming(call));
}

/** The call on screen: the one that the user does not hold, otherwise the newest. */
export function selectCurrentCall(state: CallStoreState): LiveCall | undefined {
  const calls = selectBoundCalls(state).reverse();
  return calls.find((call) => !call.ownParticipant.isHeld) ?? calls[0];
}

export function selectIncomingCall({
  calls,
}: CallStoreState): LiveCall | undefined {
  return calls.find(isIncoming);
}

export function selectHasCall({ calls, pendingCall }: CallStoreState): boolean {
  return calls.length > 0 || pendingCall !== null;
}

export function selectIsFullScreen(state: CallStoreState): boolean {
  const isShown = !state.isMinimized || state.isInPictureInPicture;
  return isShown && (selectHasCall(state) || state.endedCall !== null);
}

/** A bridge carries only audio. */
export function selectIsCameraActive(state: CallStoreState): boolean {
  const call = selectCurrentCall(state);
  return (
    call !== undefined &&
    state.cameraCallIds.includes(call.id) &&
    !call.ownParticipant.isHeld &&
    call.bridgeId === null
  );
}

export function selectHasVideo(state: CallStoreState): boolean {
  const call = selectCurrentCall(state);
  return (
    selectIsCameraActive(state) ||
    Boolean(call?.peers.some((peer) => isSendingVideo(peer, call)))
  );
}

export function getAgeSeconds({ receivedAtMs }: LiveCall): number {
  return (Date.now() - receivedAtMs) / 1000;
}

export function hasEndedOnDevice(call: Call): boolean {
  return useCallStore
    .getState()
    .endedParticipantIds.includes(call.ownParticipant.id);
}

/** Applies a call from any source. Events can be repeated and reordered. */
export function applyCall(call: Call): void {
  const { calls, deviceSessionId, endedCall } = useCallStore.getState();
  if (
    endedCall?.ownParticipant.id === call.ownParticipant.id &&
    !isLive(call.ownParticipant)
  ) {
    // The server's duration and cost replace the estimate made when hanging up.
    useCallStore.setState({ endedCall: call });
  }
  const storedCall = calls.find(({ id }) => id === call.id);
  if (
    hasEndedOnDevice(call) ||
    (storedCall && storedCall.revision > call.revision)
  ) {
    return;
  }

  if (!isLive(call.ownParticipant)) {
    removeCall(call);
  } else if (isIncoming(call) || call.deviceSessionId === deviceSessionId) {
    storeCall(call, storedCall);
  } else if (deviceSessionId !== null) {
    // Another of the user's devices has the call.
    removeCall(call);
  }
}

/** Ends a call on this device without waiting for the server. */
export function endCallLocally(
  callId: string,
  { hasFailed }: { hasFailed: boolean },
): void {
  const call = useCallStore.getState().calls.find(({ id }) => id === callId);
  if (!call) return;
  const hangUpState = call.joinedAtMs === null ? "canceled" : "left";
  removeCall({
    ...call,
    state: hasFailed ? "failed" : "ended",
    durationSeconds:
      call.joinedAtMs === null ? null : (Date.now() - call.joinedAtMs) / 1000,
    costCents: getCallUsage(call, getAgeSeconds(call)).costCents,
    ownParticipant: {
      ...call.ownParticipant,
      state: hasFailed ? "failed" : hangUpState,
    },
  });
}

export function cancelPendingCall(): void {
  useCallStore.setState(({ calls }) => ({
    pendingCall: null,
    ...(calls.every(isIncoming) && INITIAL_CONTROLS),
  }));
}

function storeCall(call: Call, storedCall: LiveCall | undefined): void {
  const joinedAtMs =
    call.durationSeconds === null
      ? null
      : Date.now() - call.durationSeconds * 1000;
  const liveCall = {
    ...call,
    joinedAtMs: storedCall?.joinedAtMs ?? joinedAtMs,
    receivedAtMs: Date.now(),
  };
  useCallStore.setState(({ calls, isMinimized, isMuted, pendingCall }) =>
    storedCall
      ? { calls: calls.map((item) => (item === storedCall ? liveCall : item)) }
      : {
          calls: [...calls, liveCall],
          endedCall: null,
          isMinimized: isMinimized && pendingCall?.id === call.id,
          // A restarted app must not unmute the call that it rejoins.
          isMuted: isMuted || call.ownParticipant.isMuted,
        },
  );
}

function removeCall(call: Call): void {
  useCallStore.setState((state) => {
    const calls = state.calls.filter(
      ({ ownParticipant }) => ownParticipant.id !== call.ownParticipant.id,
    );
    const needsSummary =
      selectCurrentCall(state)?.id === call.id &&
      (!state.isMinimized || call.costCents > 0 || isUnsuccessful(call));
    return {
      calls,
      endedParticipantIds: [
        ...state.endedParticipantIds,
        call.ownParticipant.id,
      ].slice(-MAX_ENDED_PARTICIPANT_COUNT),
      ...(calls.every(isIncoming) && INITIAL_CONTROLS),
      ...(needsSummary && calls.length === 0 && { endedCall: call }),
    };
  });
}
