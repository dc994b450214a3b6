import { convertDbfsToLevel, resampleWaveform } from "./levels";

test.each([
  ["a long waveform keeps its peaks", [1, 9, 2, 3, 7, 4], [9, 3, 7]],
  ["a short waveform is stretched", [5], [5, 5, 5]],
  ["an empty waveform is silent", [], [0, 0, 0]],
])("%s", (_behavior, levels, expected) => {
  expect(resampleWaveform(levels, 3)).toEqual(expected);
});

test("metering values map to levels from 0 to 100", () => {
  expect(
    [undefined, -160, -25, 3].map((dbfs) => convertDbfsToLevel(dbfs)),
  ).toEqual([0, 0, 25, 100]);
});
