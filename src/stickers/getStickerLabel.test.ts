import { i18n } from "../i18n/i18n";
import { getStickerLabel } from "./getStickerLabel";

beforeEach(() => i18n.changeLanguage("fr"));
afterEach(() => i18n.changeLanguage("en"));

test("a name from the Linnet pack is translated", () => {
  expect(getStickerLabel("12-good-night")).toBe("Bonne nuit");
});

test.each([
  ["03-thumbs-up", "thumbs up"],
  ["04-🦊", "🦊"],
])("the operator's id %s is read as %s", (stickerId, expectedLabel) => {
  expect(getStickerLabel(stickerId)).toBe(expectedLabel);
});
