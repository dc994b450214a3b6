import {
  createCompletedCall,
  createMissedCall,
} from "../testing/callFactories";
import { groupCalls } from "./groupCalls";

const MISSED = createMissedCall("Ana");
const INCOMING = createCompletedCall("Ana");
const OUTGOING = createCompletedCall("Ana", {
  own: { state: "left", position: 0 },
});

test.each([
  ["merges adjacent equal calls", [MISSED, MISSED, MISSED], [3]],
  ["separates parties", [MISSED, createMissedCall("Kenji"), MISSED], [1, 1, 1]],
  ["separates outcomes", [MISSED, INCOMING], [1, 1]],
  ["separates directions", [INCOMING, OUTGOING], [1, 1]],
  [
    "separates local days",
    [
      createMissedCall("Ana", { startedAt: "2026-03-11T00:01:00" }),
      createMissedCall("Ana", { startedAt: "2026-03-10T23:59:00" }),
    ],
    [1, 1],
  ],
])("groupCalls %s", (_name, calls, expectedSizes) => {
  expect(groupCalls(calls).map((group) => group.calls.length)).toEqual(
    expectedSizes,
  );
});
