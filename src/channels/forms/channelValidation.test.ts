import {
  isSlugPrefix,
  suggestSlug,
  validateName,
  validateSlug,
} from "./channelValidation";

test.each([
  ["my_news", null],
  ["_news", "slugUnderscore"],
  ["news_", "slugUnderscore"],
  ["my news", "slugCharacters"],
  ["ab", "slugLength"],
  ["a".repeat(33), "slugLength"],
])("the slug %j has the error %s", (slug, expected) => {
  expect(validateSlug(slug)).toBe(expected);
});

test.each([
  ["", true],
  ["m", true],
  ["my_", true],
  ["_", false],
  ["my-", false],
  [`${"a".repeat(31)}_`, false],
])("further typing can complete %j: %s", (slug, expected) => {
  expect(isSlugPrefix(slug)).toBe(expected);
});

test.each([
  ["Chloé’s Café, 2nd floor", "chloes_cafe_2nd_floor"],
  ["أخبار", ""],
  [`${"a".repeat(31)} b`, "a".repeat(31)],
])("the name %j suggests the slug %j", (name, expected) => {
  expect(suggestSlug(name)).toBe(expected);
});

test.each([
  ["\u200b", "nameMissing"],
  ["🐦".repeat(80), null],
  ["a".repeat(81), "tooLong"],
])("name %# has the expected error", (name, expected) => {
  expect(validateName(name)).toBe(expected);
});
