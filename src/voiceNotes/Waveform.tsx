import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { applyOpacity } from "../ui/theme/tones";
import { useTheme } from "../ui/theme/useTheme";
import { MAX_LEVEL, resampleWaveform } from "./levels";

const HEIGHT = 26;
const BAR_WIDTH = 3;
const BAR_STRIDE = 5;
/** A narrower waveform would look like punctuation. */
const MIN_WIDTH = 20;

interface WaveformProps {
  levels: readonly number[];
  /** The highlighted fraction, from 0 to 1. */
  progress: number;
  /** Shows the newest levels, one per bar, instead of fitting all of them. */
  isLive?: boolean;
}

function buildBarPath(level: number, index: number): string {
  const length = Math.max(0.5, (level / MAX_LEVEL) * (HEIGHT - BAR_WIDTH));
  return `M${index * BAR_STRIDE + BAR_WIDTH / 2} ${(HEIGHT - length) / 2}v${length}`;
}

/** Time runs left to right in every language. */
export function Waveform({ levels, progress, isLive = false }: WaveformProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const barCount = width < MIN_WIDTH ? 0 : Math.floor(width / BAR_STRIDE);
  const barLevels = isLive
    ? Array.from(
        { length: barCount },
        (_, index) => levels[levels.length - barCount + index] ?? 0,
      )
    : resampleWaveform(levels, barCount);
  const barPaths = barLevels.map(buildBarPath);
  const highlightedCount = Math.round(progress * barCount);
  const strokeProps = {
    strokeWidth: BAR_WIDTH,
    strokeLinecap: "round",
  } as const;

  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.waveform}
    >
      <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Path
          d={barPaths.slice(0, highlightedCount).join("")}
          stroke={colors.accent.text}
          {...strokeProps}
        />
        <Path
          d={barPaths.slice(highlightedCount).join("")}
          stroke={applyOpacity(colors.muted, 0.55)}
          {...strokeProps}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: { height: HEIGHT },
});
