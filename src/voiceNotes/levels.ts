/** A waveform is a list of levels from 0 to this value. */
export const MAX_LEVEL = 100;
const SILENCE_DBFS = -50;

export function convertDbfsToLevel(dbfs = SILENCE_DBFS): number {
  return Math.round(
    Math.min(1, Math.max(0, 1 - dbfs / SILENCE_DBFS)) ** 2 * MAX_LEVEL,
  );
}

/** Returns `levelCount` levels, each the peak of its share of `levels`. */
export function resampleWaveform(
  levels: readonly number[],
  levelCount: number,
): number[] {
  const step = levels.length / levelCount;
  return Array.from({ length: levelCount }, (_, index) => {
    const start = Math.floor(index * step);
    const end = Math.max(start + 1, Math.floor((index + 1) * step));
    return Math.max(0, ...levels.slice(start, end));
  });
}
