import { subscribeToConnect } from "../../api/connectionStore";
import { subscribeToEvent } from "../../api/socket";
import { combineCleanups } from "../../services/combineCleanups";
import type { Services } from "../../services/Services";
import { selectCurrentCall, useCallStore } from "../callStore";
import { useMediaStore } from "../mediaStore";
import { CallEngine } from "./CallEngine";

/** Runs an engine from when the device dials or answers until its last call ends. */
export function startCallEngine(services: Services): () => void {
  let engine: CallEngine | undefined;

  function updateEngine() {
    if (selectCurrentCall(useCallStore.getState())) {
      engine ??= new CallEngine(services);
      engine.applyState();
    } else if (engine) {
      engine.close();
      engine = undefined;
      useMediaStore.setState(useMediaStore.getInitialState());
    }
  }

  return combineCleanups([
    useCallStore.subscribe(updateEngine),
    useMediaStore.subscribe(updateEngine),
    services.appLifecycle.subscribe(updateEngine),
    subscribeToEvent("call:signal", (payload) => engine?.handleSignal(payload)),
    // The socket reconnects after a network change, which also invalidates the ICE candidates.
    subscribeToConnect(() => engine?.restartIce()),
  ]);
}
