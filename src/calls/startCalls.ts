import type { Services } from "../services/Services";
import { useCallStore } from "./callStore";
import { startCallEngine } from "./engine/startCallEngine";
import { startMediaStatePublishing } from "./engine/startMediaStatePublishing";
import { startSystemIntegration } from "./engine/startSystemIntegration";
import { startCallNotices } from "./startCallNotices";
import { startCallSync } from "./startCallSync";

export function startCalls(services: Services): () => void {
  const stopFunctions = [
    startSystemIntegration(services),
    startCallEngine(services),
    startMediaStatePublishing(),
    startCallNotices(services),
    startCallSync(services),
  ];
  return () => {
    // The subscribers release their devices and timers when they see no calls.
    useCallStore.setState(useCallStore.getInitialState());
    stopFunctions.forEach((stop) => stop());
  };
}
