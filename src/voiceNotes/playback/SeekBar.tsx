import { useTranslation } from "react-i18next";

import { SeekSlider } from "../../media/SeekSlider";
import { Waveform } from "../Waveform";
import { seekNote } from "./playback";
import { useNotePlayback } from "./useNotePlayback";

interface SeekBarProps {
  noteId: string;
  levels: readonly number[];
  durationMs: number;
}

export function SeekBar({ noteId, levels, durationMs }: SeekBarProps) {
  const { t } = useTranslation("voiceNotes");
  const { positionMs } = useNotePlayback(noteId);

  return (
    <SeekSlider
      label={t("title")}
      positionMs={positionMs}
      durationMs={durationMs}
      onSeek={(timeMs) => seekNote(noteId, timeMs)}
    >
      <Waveform
        levels={levels}
        progress={durationMs > 0 ? positionMs / durationMs : 0}
      />
    </SeekSlider>
  );
}
