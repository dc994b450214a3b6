import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from "react-native-gesture-handler";
import { clamp } from "react-native-reanimated";

import { formatDuration } from "../../i18n/formatting";
import { Waveform } from "../Waveform";
import { seekNote } from "./playback";
import { useNotePlayback } from "./useNotePlayback";

/** Shorter than the reply swipe's distance, so that a drag on the waveform seeks. */
const ACTIVATION_DISTANCE = 6;
const ACCESSIBILITY_STEP_MS = 5000;
const HIT_SLOP = { top: 9, bottom: 9 };

interface SeekBarProps {
  noteId: string;
  levels: readonly number[];
  durationMs: number;
}

export function SeekBar({ noteId, levels, durationMs }: SeekBarProps) {
  const { t } = useTranslation("voiceNotes");
  const { positionMs } = useNotePlayback(noteId);
  const [width, setWidth] = useState(1);

  const seekToTime = (timeMs: number) =>
    seekNote(noteId, clamp(timeMs, 0, durationMs));
  const seekToTouch = ({ x }: { x: number }) =>
    seekToTime((x / width) * durationMs);
  const gesture = useCompetingGestures(
    usePanGesture({
      disableReanimated: true,
      activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
      onUpdate: seekToTouch,
    }),
    useTapGesture({ disableReanimated: true, onActivate: seekToTouch }),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={t("title")}
        aria-valuetext={t("position", {
          position: formatDuration(positionMs / 1000),
          duration: formatDuration(durationMs / 1000),
        })}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          seekToTime(
            positionMs +
              (nativeEvent.actionName === "increment" ? 1 : -1) *
                ACCESSIBILITY_STEP_MS,
          )
        }
        hitSlop={HIT_SLOP}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Waveform
          levels={levels}
          progress={durationMs > 0 ? positionMs / durationMs : 0}
        />
      </View>
    </GestureDetector>
  );
}
