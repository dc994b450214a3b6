import { normalizeText } from "../i18n/userInput";
import {
  normalizeHandle,
  validateDisplayName,
  validateHandle,
} from "./profileValidation";

test.each([
  ["one letter", "林", null],
  ["40 emoji", "🐦".repeat(40), null],
  ["40 decomposed letters", "e\u0301".repeat(40), null],
  ["41 letters", "a".repeat(41), "nameTooLong"],
  ["spaces", "  ", "nameMissing"],
  ["invisible characters", "\u200d\u3164\u2800", "nameMissing"],
])("validates a display name of %s", (_name, text, expectedError) => {
  expect(validateDisplayName(normalizeText(text))).toBe(expectedError);
});

test.each([
  ["sam_1", null],
  [" @Sam_١ ", null],
  ["ab", "handleLength"],
  ["a".repeat(33), "handleLength"],
  ["sam okafor", "handleCharacters"],
  ["ليلى", "handleCharacters"],
  ["_sam", "handleUnderscore"],
  ["sam_", "handleUnderscore"],
])("validates the handle %j", (text, expectedError) => {
  expect(validateHandle(normalizeHandle(text))).toBe(expectedError);
});
