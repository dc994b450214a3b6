import { subscribeToConnect } from "../../api/connectionStore";
import { subscribeToEvent } from "../../api/socket";
import type { Services } from "../../services/Services";
import { useCallStore } from "../callStore";
import { CallEngine } from "./CallEngine";

export function startCallEngine({ webRtc }: Services): () => void {
  const engine = new CallEngine(webRtc);
  const stopFunctions = [
    useCallStore.subscribe(() => engine.applyState()),
    subscribeToEvent("call:signal", (payload) => engine.handleSignal(payload)),
    // The socket reconnects after a network change, which also invalidates the ICE candidates.
    subscribeToConnect(() => engine.restartIce()),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
