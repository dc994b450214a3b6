import { buildSharedMediaRows } from "./buildSharedMediaRows";

test("each month has a heading and starts a new row", () => {
  const items = ["03-20", "03-15", "03-10", "02-15"].map((day) => ({
    createdAt: `2026-${day}T12:00:00Z`,
  }));

  expect(buildSharedMediaRows(items, 2)).toMatchObject([
    { title: "March 2026" },
    { items: [items[0], items[1]] },
    { items: [items[2]] },
    { title: "February 2026" },
    { items: [items[3]] },
  ]);
});
