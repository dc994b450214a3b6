import { combineCleanups } from "../services/combineCleanups";
import type { Services } from "../services/Services";
import { useCallStore } from "./callStore";
import { startCallEngine } from "./engine/startCallEngine";
import { startMediaStatePublishing } from "./engine/startMediaStatePublishing";
import { startSystemIntegration } from "./engine/startSystemIntegration";
import { startCallNotices } from "./startCallNotices";
import { startCallSync } from "./startCallSync";

export function startCalls(services: Services): () => void {
  return combineCleanups([
    // The subscribers release their devices and timers when they see no calls.
    () => useCallStore.setState(useCallStore.getInitialState()),
    startSystemIntegration(services),
    startCallEngine(services),
    startMediaStatePublishing(),
    startCallNotices(services),
    startCallSync(services),
  ]);
}
