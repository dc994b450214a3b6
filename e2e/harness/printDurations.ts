export function printDurations(name: string, durationsMs: number[]): void {
  const sortedMs = Array.from(Int32Array.from(durationsMs).sort());
  const medianMs = sortedMs[Math.floor(sortedMs.length / 2)];
  console.log(
    `${name}: median=${medianMs} ms, min=${sortedMs[0]} ms, max=${sortedMs.at(-1)} ms`,
  );
}
