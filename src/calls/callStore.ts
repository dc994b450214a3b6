import { create } from "zustand";

import {
  type Call,
  type CallUser,
  type CallKind,
  type ConnectionStatus,
  isIncoming,
  isLive,
} from "./call";

export interface LiveCall extends Call {
  /** When the user joined, on the device's clock, which may differ from the server's. */
  joinedAtMs: number | null;
}

/** An outgoing call that the server has not acknowledged yet. */
export interface PendingCall {
  id: string;
  kind: CallKind;
  callee: CallUser;
}

export interface CallStoreState {
  deviceSessionId: string | null;
  pendingCall: PendingCall | null;
  /** The calls that ring on this device or are bound to it, oldest first. */
  calls: LiveCall[];
  /** The call whose end state is on screen. */
  endedCall: Call | null;
  /** The user's participants that have ended, which a late event must not revive. */
  endedParticipantIds: string[];
  /** By peer id. */
  connectionStatuses: Record<string, ConnectionStatus>;
  isMuted: boolean;
  isSpeakerOn: boolean;
  isMinimized: boolean;
}

const MAX_ENDED_PARTICIPANT_COUNT = 50;

const INITIAL_CONTROLS = {
  connectionStatuses: {},
  isMuted: false,
  isSpeakerOn: false,
  isMinimized: false,
};

export const useCallStore = create<CallStoreState>(() => ({
  deviceSessionId: null,
  pendingCall: null,
  calls: [],
  endedCall: null,
  endedParticipantIds: [],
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
  return (
    !state.isMinimized && (selectHasCall(state) || state.endedCall !== null)
  );
}

export function hasEndedOnDevice(call: Call): boolean {
  return useCallStore
    .getState()
    .endedParticipantIds.includes(call.ownParticipant.id);
}

/** Applies a call from any source. Events can be repeated and reordered. */
export function applyCall(call: Call): void {
  const { calls, deviceSessionId } = useCallStore.getState();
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
  removeCall({
    ...call,
    state: hasFailed ? "failed" : "ended",
    durationSeconds:
      call.joinedAtMs === null ? null : (Date.now() - call.joinedAtMs) / 1000,
    ownParticipant: {
      ...call.ownParticipant,
      state: hasFailed ? "failed" : "left",
    },
  });
}

function storeCall(call: Call, storedCall: LiveCall | undefined): void {
  const joinedAtMs =
    call.durationSeconds === null
      ? null
      : Date.now() - call.durationSeconds * 1000;
  const liveCall = {
    ...call,
    joinedAtMs: storedCall?.joinedAtMs ?? joinedAtMs,
  };
  useCallStore.setState(({ calls }) =>
    storedCall
      ? { calls: calls.map((item) => (item === storedCall ? liveCall : item)) }
      : { calls: [...calls, liveCall], endedCall: null, isMinimized: false },
  );
}

function removeCall(call: Call): void {
  useCallStore.setState((state) => {
    const calls = state.calls.filter(
      ({ ownParticipant }) => ownParticipant.id !== call.ownParticipant.id,
    );
    const wasOnScreen =
      !state.isMinimized && selectCurrentCall(state)?.id === call.id;
    return {
      calls,
      endedParticipantIds: [
        ...state.endedParticipantIds,
        call.ownParticipant.id,
      ].slice(-MAX_ENDED_PARTICIPANT_COUNT),
      ...(calls.every(isIncoming) && INITIAL_CONTROLS),
      ...(wasOnScreen && calls.length === 0 && { endedCall: call }),
    };
  });
}
