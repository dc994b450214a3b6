import type { Services } from "../services/Services";
import { useCallStore } from "./callStore";
import { startCallEngine } from "./engine/startCallEngine";
import { startCallAudio } from "./startCallAudio";
import { startCallSync } from "./startCallSync";

export function startCalls(services: Services): () => void {
  const stopFunctions = [startCallAudio, startCallEngine, startCallSync].map(
    (start) => start(services),
  );
  return () => {
    // The subscribers release the microphone and the audio session when they see no calls.
    useCallStore.setState(useCallStore.getInitialState());
    stopFunctions.forEach((stop) => stop());
  };
}
