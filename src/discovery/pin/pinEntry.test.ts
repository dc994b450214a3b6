import { createPinLink } from "../../profile/pin";
import { findPinError, normalizePin } from "./pinEntry";

test.each([
  "k7mq 4xtd",
  "K7MQ-4XTD\n",
  "\u200eK٧MQ۴XTD",
  "Ｋ７ＭＱ４ＸＴＤ",
  `Add me on Linnet.\n${createPinLink("K7MQ4XTD")}`,
])("%j is read as the PIN K7MQ4XTD", (text) => {
  expect(normalizePin(text)).toBe("K7MQ4XTD");
});

test.each([
  ["", null],
  ["K7M", null],
  ["K7MQ4XTD", null],
  ["K7O", "ambiguousCharacter"],
  ["K7/", "invalidCharacter"],
  ["K7MQ4XTDD", "tooLong"],
])("%j has the error %s", (pin, expectedError) => {
  expect(findPinError(pin)).toBe(expectedError);
});
