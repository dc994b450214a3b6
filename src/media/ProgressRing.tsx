import { StyleSheet } from "react-native";
import Svg, { Circle } from "react-native-svg";

const STROKE_WIDTH = 2.5;
const INSET = 4;
/** A short arc shows that a transfer has started before its first bytes arrive. */
const MIN_PROGRESS = 0.04;

interface ProgressRingProps {
  progress: number;
  size: number;
  color: string;
}

/** Covers its parent, which must be `size` wide and high. */
export function ProgressRing({ progress, size, color }: ProgressRingProps) {
  const center = size / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - INSET,
    fill: "none",
    stroke: color,
    strokeWidth: STROKE_WIDTH,
  };
  const circumference = 2 * Math.PI * circle.r;

  return (
    <Svg width={size} height={size} style={styles.ring}>
      <Circle {...circle} strokeOpacity={0.25} />
      <Circle
        {...circle}
        strokeLinecap="round"
        strokeDasharray={[
          circumference * Math.max(progress, MIN_PROGRESS),
          circumference,
        ]}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
