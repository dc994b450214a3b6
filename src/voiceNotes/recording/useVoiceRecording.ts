import { useIsFocused } from "expo-router";
import { useEffect, useLayoutEffect, useMemo } from "react";
import { useStore } from "zustand";

import { selectHasCall, useCallStore } from "../../calls/callStore";
import { useServices } from "../../services/useServices";
import { useDiscardConfirmation } from "../../ui/overlays/useDiscardConfirmation";
import { type RecordingPhase, VoiceRecording } from "./VoiceRecording";

/** Owns a composer's recording. A call, another screen or the background ends it and keeps it for review. */
export function useVoiceRecording(): {
  recording: VoiceRecording;
  phase: RecordingPhase;
} {
  const services = useServices();
  const { useRecorder } = services.voiceAudio;
  const recorder = useRecorder();
  const recording = useMemo(
    () => new VoiceRecording(recorder, services),
    [recorder, services],
  );
  const phase = useStore(recording.store, (state) => state.phase);
  const isRecording = phase === "held" || phase === "locked";
  useDiscardConfirmation(phase === "locked" || phase === "review");

  const hasCall = useCallStore(selectHasCall);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isRecording && (hasCall || !isFocused)) {
      void recording.finishRecording();
    }
  }, [hasCall, isFocused, isRecording, recording]);

  useEffect(
    () =>
      services.appLifecycle.subscribe((isForeground) => {
        if (!isForeground) {
          void recording.finishRecording();
        }
      }),
    [recording, services],
  );

  // A layout effect's cleanup runs before the recorder is released.
  useLayoutEffect(() => () => void recording.discardRecording(), [recording]);

  return { recording, phase };
}
