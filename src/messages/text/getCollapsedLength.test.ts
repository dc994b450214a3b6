import { getCollapsedLength } from "./getCollapsedLength";

test.each([
  ["text slightly over the limit is not collapsed", "a".repeat(600), 600],
  ["long text is cut at 500 code points", "🎉".repeat(800), 1000],
  ["a cut inside a word moves before it", "letter ".repeat(200), 496],
  ["many lines are cut after the twelfth", "a\n".repeat(30), 23],
])("%s", (_behavior, text, expected) => {
  expect(getCollapsedLength(text)).toBe(expected);
});
