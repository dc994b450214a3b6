import {
  formatDialEntry,
  parseDialString,
  parseEditedText,
  resolvePhone,
  resolveRegion,
} from "./dialString";

test.each([
  ["(202) 555-0143", "US", "+12025550143"],
  ["202 555 0143 ext. 7", "US", "+12025550143"],
  ["011 61 491 570 156", "US", "+61491570156"],
  ["tel:+44-20-7946-0018", "AU", "+442079460018"],
  ["+44 (0)20 7946 0018", "US", "+442079460018"],
  ["\u202a+٦١ ٤٩١ ٥٧٠ ١٥٦\u202c", "EG", "+61491570156"],
  ["＋６１　４９１　５７０　１５６", "JP", "+61491570156"],
  ["0912345678", "VN", "+84912345678"],
  ["0912345678", "TW", "+886912345678"],
  ["202555", "US", undefined],
  ["*2025550143#", "US", undefined],
])("%s in %s resolves to %s", (text, region, expected) => {
  expect(resolvePhone({ dialString: parseDialString(text), region })).toBe(
    expected,
  );
});

test("a plus sign after the first key is ignored", () => {
  expect(parseDialString("+61+4")).toBe("+614");
});

test.each([
  ["202555", "(202) 555"],
  ["+6149157", "+61 491 57"],
  ["2025550143", "+1 202 555 0143"],
  ["*21#", "*21#"],
])("%s is displayed as %s", (dialString, expected) => {
  expect(formatDialEntry({ dialString, region: "US" })).toBe(expected);
});

test("the country follows a typed calling code", () => {
  expect(resolveRegion({ dialString: "+44", region: "US" })).toBe("GB");
});

test("deleting a closing bracket deletes the digit before it", () => {
  expect(parseEditedText({ dialString: "202", region: "US" }, "(202")).toBe(
    "20",
  );
});
