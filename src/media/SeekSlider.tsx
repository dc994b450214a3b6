import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from "react-native-gesture-handler";
import { clamp } from "react-native-reanimated";

import { formatDuration } from "../i18n/formatting";

/** Shorter than the reply swipe's distance, so that a drag inside a message seeks. */
const ACTIVATION_DISTANCE = 6;
const ACCESSIBILITY_STEP_MS = 5000;
const HIT_SLOP = { top: 9, bottom: 9 };

interface SeekSliderProps {
  label: string;
  positionMs: number;
  durationMs: number;
  onSeek: (positionMs: number) => void;
  /** The track, on which time runs left to right. */
  children: ReactNode;
}

export function SeekSlider({
  label,
  positionMs,
  durationMs,
  onSeek,
  children,
}: SeekSliderProps) {
  const { t } = useTranslation("media");
  const [width, setWidth] = useState(1);

  const seekToTime = (timeMs: number) => onSeek(clamp(timeMs, 0, durationMs));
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
        aria-label={label}
        aria-valuetext={t("playback.position", {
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
        {children}
      </View>
    </GestureDetector>
  );
}
