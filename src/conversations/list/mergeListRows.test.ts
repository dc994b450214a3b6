import { mergeListRows } from "./mergeListRows";

test("extra rows are merged by date, below the pinned conversations", () => {
  const pinned = { pinnedAt: "2026-01-05", lastActivityAt: "2026-01-01" };
  const newer = { pinnedAt: null, lastActivityAt: "2026-01-04" };
  const extraRow = { lastActivityAt: "2026-01-03" };
  const older = { pinnedAt: null, lastActivityAt: "2026-01-02" };

  expect(mergeListRows([pinned, newer, older], [extraRow])).toEqual([
    pinned,
    newer,
    extraRow,
    older,
  ]);
});
