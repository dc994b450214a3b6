import type { Services } from "../services/Services";
import {
  type CallStoreState,
  selectCurrentCall,
  selectIncomingCall,
  useCallStore,
} from "./callStore";

function selectAudioState(state: CallStoreState) {
  const call = selectCurrentCall(state);
  return {
    isSessionActive: call !== undefined,
    isSpeakerOn: call !== undefined && state.isSpeakerOn,
    isRingtonePlaying: !call && selectIncomingCall(state) !== undefined,
    isRingbackPlaying: call?.state === "ringing",
  };
}

/** Makes the audio session, the ringtone and the ringback follow the call state. */
export function startCallAudio({ callAudio }: Services): () => void {
  return useCallStore.subscribe((state, previousState) => {
    const next = selectAudioState(state);
    const previous = selectAudioState(previousState);
    const hasStarted = (key: keyof typeof next) => next[key] && !previous[key];
    const hasStopped = (key: keyof typeof next) => previous[key] && !next[key];

    // Each sound stops before the next one takes the audio session.
    if (hasStopped("isRingtonePlaying")) callAudio.stopRingtone();
    if (hasStopped("isRingbackPlaying")) callAudio.stopRingback();
    if (hasStopped("isSpeakerOn")) callAudio.setSpeakerOn(false);
    if (hasStopped("isSessionActive")) callAudio.stopSession();
    if (hasStarted("isSessionActive")) callAudio.startSession();
    if (hasStarted("isSpeakerOn")) callAudio.setSpeakerOn(true);
    if (hasStarted("isRingbackPlaying")) callAudio.startRingback();
    if (hasStarted("isRingtonePlaying")) callAudio.startRingtone();
  });
}
