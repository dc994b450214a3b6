import { requestApi } from "../api/client";
import { subscribeToConnect, useConnectionStore } from "../api/connectionStore";
import { subscribeToEvent } from "../api/socket";
import { subscribeToForeground } from "../services/AppLifecycle";
import { combineCleanups } from "../services/combineCleanups";
import type { Services } from "../services/Services";
import { RECONNECT_TIMEOUT_MS } from "./call";
import { endCall } from "./callActions";
import {
  applyCall,
  hasEndedOnDevice,
  selectHasCall,
  useCallStore,
} from "./callStore";

export const CALL_SYNC_INTERVAL_MS = 10_000;

/** Repairs lost events in both directions. */
async function syncCalls(): Promise<void> {
  const { items, deviceSessionId } = await requestApi("get", "/calls/current");
  useCallStore.setState({ deviceSessionId });
  for (const call of items) {
    if (hasEndedOnDevice(call)) endCall(call.id);
    else applyCall(call);
  }

  for (const { id: callId } of useCallStore.getState().calls) {
    if (items.every(({ id }) => id !== callId)) {
      applyCall(
        await requestApi("get", "/calls/{call_id}", {
          path: { call_id: callId },
        }),
      );
    }
  }
}

/** Ends every call once the socket has been disconnected for as long as the server allows. */
function startDisconnectTimeout(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = useConnectionStore.subscribe((state, previousState) => {
    if (state.isSocketConnected === previousState.isSocketConnected) return;
    clearTimeout(timer);
    if (!state.isSocketConnected) {
      timer = setTimeout(() => {
        useCallStore
          .getState()
          .calls.forEach(({ id }) => endCall(id, { hasFailed: true }));
      }, RECONNECT_TIMEOUT_MS);
    }
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/** Keeps the store equal to the server's call state. */
export function startCallSync({ appLifecycle }: Services): () => void {
  // A failed attempt is repeated on the next connect or interval.
  const requestSync = () => void syncCalls().catch(() => undefined);
  const requestSyncDuringCall = () => {
    if (selectHasCall(useCallStore.getState())) requestSync();
  };
  const interval = setInterval(requestSyncDuringCall, CALL_SYNC_INTERVAL_MS);
  return combineCleanups([
    () => clearInterval(interval),
    subscribeToEvent("call:incoming", applyCall),
    subscribeToEvent("call:state", applyCall),
    // A top-up changes how long a phone call can last.
    subscribeToEvent("balance:update", requestSyncDuringCall),
    subscribeToConnect(requestSync),
    subscribeToForeground(appLifecycle, requestSync),
    startDisconnectTimeout(),
  ]);
}
