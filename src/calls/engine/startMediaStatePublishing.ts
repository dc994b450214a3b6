import { emitEvent } from "../../api/socket";
import { combineCleanups } from "../../services/combineCleanups";
import {
  applyCall,
  selectBoundCalls,
  selectIsCameraActive,
  useCallStore,
} from "../callStore";
import { useMediaStore } from "../mediaStore";

/** Tells the peers whether the user is muted and sends video, whenever the server's copy differs. */
export function startMediaStatePublishing(): () => void {
  const pendingCallIds = new Set<string>();

  function publishMediaState() {
    const state = useCallStore.getState();
    const { isMuted } = state;
    const isCameraOn =
      selectIsCameraActive(state) &&
      useMediaStore.getState().localVideoTrack !== null;
    for (const { id: callId, ownParticipant } of selectBoundCalls(state)) {
      const isCurrent =
        ownParticipant.isMuted === isMuted &&
        ownParticipant.isCameraOn === isCameraOn;
      if (isCurrent || ownParticipant.isHeld || pendingCallIds.has(callId))
        continue;
      pendingCallIds.add(callId);
      // A failure is retried when the next synchronization changes the store.
      emitEvent("call:media", { callId, isMuted, isCameraOn })
        .finally(() => pendingCallIds.delete(callId))
        .then(applyCall, () => undefined);
    }
  }

  return combineCleanups([
    useCallStore.subscribe(publishMediaState),
    useMediaStore.subscribe(publishMediaState),
  ]);
}
