import { StopIcon } from "phosphor-react-native/src/icons/Stop";
import { useTranslation } from "react-i18next";

import { IconButton } from "../../ui/IconButton";
import { RecordButton } from "./RecordButton";
import { RecordingStatus } from "./RecordingStatus";
import type { RecordingPhase, VoiceRecording } from "./VoiceRecording";

interface RecordingControlsProps {
  recording: VoiceRecording;
  phase: RecordingPhase;
}

/** The last item of a composer's row. */
export function RecordingControls({
  recording,
  phase,
}: RecordingControlsProps) {
  const { t } = useTranslation("voiceNotes");
  const isLocked = phase === "locked" || phase === "stopping";
  return (
    <>
      {(isLocked || phase === "held") && (
        <RecordingStatus recording={recording} isLocked={isLocked} />
      )}
      {isLocked ? (
        <IconButton
          icon={StopIcon}
          label={t("stop")}
          variant="filled"
          weight="fill"
          onPress={() => void recording.finishRecording()}
        />
      ) : (
        <RecordButton recording={recording} isHeld={phase === "held"} />
      )}
    </>
  );
}
