import { i18n } from "../../i18n/i18n";
import { combineCleanups } from "../../services/combineCleanups";
import type { Services } from "../../services/Services";
import {
  selectCurrentCall,
  selectHasVideo,
  selectIncomingCall,
  selectIsCameraActive,
  useCallStore,
} from "../callStore";
import { useMediaStore } from "../mediaStore";

function getSystemState() {
  const state = useCallStore.getState();
  const call = selectCurrentCall(state);
  const { audibleBridgeId } = useMediaStore.getState();
  const hasEarlyMedia =
    audibleBridgeId !== null && audibleBridgeId === call?.bridgeId;
  const usesCamera = selectIsCameraActive(state);
  return {
    hasCall: call !== undefined,
    usesCamera,
    hasVideo: selectHasVideo(state),
    isSpeakerOn: state.isSpeakerOn,
    isRinging: !call && selectIncomingCall(state) !== undefined,
    isRingingBack: call?.state === "ringing" && !hasEarlyMedia,
  };
}

/** Makes the audio session, the sounds and the background behavior follow the call state. */
export function startSystemIntegration({
  callAudio,
  backgroundCall,
}: Services): () => void {
  let current = getSystemState();

  function updateSystem() {
    const previous = current;
    current = getSystemState();
    const hasChanged = (key: keyof typeof current) =>
      current[key] !== previous[key];

    // Each sound stops before the next one takes the audio session.
    if (previous.isRinging && !current.isRinging) callAudio.stopRingtone();
    if (previous.isRingingBack && !current.isRingingBack)
      callAudio.stopRingback();
    if (current.hasCall) {
      if (!previous.hasCall)
        callAudio.startSession({ isVideo: current.usesCamera });
      if (!previous.hasCall || hasChanged("isSpeakerOn"))
        callAudio.setSpeakerOn(current.isSpeakerOn);
      if (!previous.hasCall || hasChanged("usesCamera")) {
        const title = i18n.t("ongoingCall", { ns: "calls" });
        backgroundCall.startService({ title, usesCamera: current.usesCamera });
      }
    } else if (previous.hasCall) {
      callAudio.stopSession();
      backgroundCall.stopService();
    }
    if (hasChanged("hasVideo"))
      backgroundCall.setPictureInPictureEnabled(current.hasVideo);
    if (current.isRingingBack && !previous.isRingingBack)
      callAudio.startRingback();
    if (current.isRinging && !previous.isRinging) callAudio.startRingtone();
  }

  return combineCleanups([
    useCallStore.subscribe(updateSystem),
    useMediaStore.subscribe(updateSystem),
    backgroundCall.subscribeToPictureInPicture((isInPictureInPicture) =>
      useCallStore.setState({ isInPictureInPicture }),
    ),
  ]);
}
