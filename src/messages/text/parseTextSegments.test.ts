import { parseTextSegments } from "./parseTextSegments";

function listEntities(text) {
  return parseTextSegments(text, "US")
    .filter(({ type }) => type !== "plain")
    .map(({ type, target }) => [type, target]);
}

test.each([
  [
    "See https://example.com/c/my_daily_news.",
    "link",
    "https://example.com/c/my_daily_news",
  ],
  ["(example.com)", "link", "https://example.com"],
  ["ana@example.com", "link", "mailto:ana@example.com"],
  [
    "https://example.com/@ana/+12025550100",
    "link",
    "https://example.com/@ana/+12025550100",
  ],
  ["هذا رقم الفندق: +44 20 7946 0018", "phone", "+442079460018"],
  ["Call (202) 555-0143 today", "phone", "+12025550143"],
  ["Thanks, @Kenji_M!", "mention", "kenji_m"],
])("%s contains one %s", (text, type, target) => {
  expect(listEntities(text)).toEqual([[type, target]]);
});

test.each([
  "door 4411",
  "2027-01-09 at 12:30",
  "file:///etc/hosts",
  "javascript:alert(1)",
  "meet @ 8",
])("%s is plain text", (text) => {
  expect(listEntities(text)).toEqual([]);
});

test("the segments cover the whole text in order", () => {
  const text = "🎉 @ana see example.com or +1 202 555 0100.";

  const parts = parseTextSegments(text, "US").map(({ start, end }) =>
    text.slice(start, end),
  );

  expect(parts).toEqual([
    "🎉 ",
    "@ana",
    " see ",
    "example.com",
    " or ",
    "+1 202 555 0100",
    ".",
  ]);
});
