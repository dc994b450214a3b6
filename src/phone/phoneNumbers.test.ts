import { formatPhoneNumber, parsePhoneNumber } from "./phoneNumbers";

test.each([
  ["a national format", "(202) 555-0142", "US", "+12025550142"],
  ["a trunk prefix", "0491 570 156", "AU", "+61491570156"],
  ["a bracketed trunk prefix", "+44 (0)20 7946 0018", "US", "+442079460018"],
  ["the exit code 00", "0061 491 570 156", "GB", "+61491570156"],
  ["the exit code 011", "011 44 20 7946 0018", "US", "+442079460018"],
  ["a calling code without a plus", "61491570156", "AU", "+61491570156"],
  ["Arabic-Indic digits", "+٦١ ٤٩١ ٥٧٠ ١٥٦", "EG", "+61491570156"],
  ["Persian digits", "۰۰۶۱۴۹۱۵۷۰۱۵۶", "IR", "+61491570156"],
  ["Thai digits", "+๖๑ ๔๙๑ ๕๗๐ ๑๕๖", "TH", "+61491570156"],
  ["Devanagari digits", "+६१ ४९१ ५७० १५६", "IN", "+61491570156"],
  [
    "digits from adjacent Unicode runs",
    "+𝟞𝟙 491 570 156",
    "US",
    "+61491570156",
  ],
  [
    "full-width characters",
    "＋１（２０２）５５５－０１４２",
    "JP",
    "+12025550142",
  ],
  [
    "bidirectional marks",
    "\u202a+44 \u200f20 7946 0018\u202c",
    "SA",
    "+442079460018",
  ],
  ["a tel URI", "tel:+1-202-555-0142", undefined, "+12025550142"],
])("parses %s", (_name, text, region, expectedPhone) => {
  expect(parsePhoneNumber(text, region).phone).toBe(expectedPhone);
});

test.each([
  "",
  "+",
  "911",
  "555-0142",
  "+1 202 555 0142 99",
  "*#06#",
  "call me",
])("rejects %j", (text) => {
  expect(parsePhoneNumber(text, "US")).toBeNull();
});

test.each([
  ["+61491570156", "AU"],
  ["+12025550142", "US"],
  ["+14165550142", "CA"],
  ["+80012345678", undefined],
])("the region of %s is %s", (phone, expectedRegion) => {
  expect(parsePhoneNumber(phone).region).toBe(expectedRegion);
});

test("formats a number in international groups", () => {
  expect(formatPhoneNumber("+442079460018")).toBe("+44 20 7946 0018");
});
