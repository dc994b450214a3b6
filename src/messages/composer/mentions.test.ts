import { completeMention, findMentionQuery } from "./mentions";

test.each([
  ["Hi @", ""],
  ["Hi @ke", "ke"],
  ["你好@小", "小"],
  ["Hi @kenji ", null],
  ["ana@exa", null],
])("the mention query at the end of %j is %j", (text, expected) => {
  expect(findMentionQuery(text, text.length)).toBe(expected);
});

test("completing a mention keeps the text after the cursor", () => {
  expect(completeMention("Ask @ke about it", 7, "kenji")).toBe(
    "Ask @kenji about it",
  );
});
