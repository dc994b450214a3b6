import { formatPhoneEntry, parsePhoneEntry } from "./phoneEntry";

function typeCharacters(text, region) {
  return Array.from(text).reduce(
    (entry, character) =>
      parsePhoneEntry(formatPhoneEntry(entry) + character, entry.region),
    { region, digits: "" },
  );
}

describe.each([
  ["typing", typeCharacters],
  ["pasting", parsePhoneEntry],
])("%s", (_name, enterText) => {
  test.each([
    ["491 570 156", "AU", { region: "AU", digits: "491570156" }],
    ["+61 491 570 156", "US", { region: "AU", digits: "491570156" }],
    ["0061 491 570 156", "GB", { region: "AU", digits: "491570156" }],
    ["+1 416 555 0142", "GB", { region: "CA", digits: "4165550142" }],
    ["+1 4", "CA", { region: "CA", digits: "4" }],
    ["+4", "US", { region: "US", digits: "+4" }],
    ["٤٩١", "AU", { region: "AU", digits: "491" }],
  ])("%s with %s selected gives %j", (text, region, expectedEntry) => {
    expect(enterText(text, region)).toEqual(expectedEntry);
  });
});

test("groups the digits of a partial number", () => {
  expect(formatPhoneEntry({ region: "US", digits: "2025550" })).toBe(
    "202 555 0",
  );
});

test("ends a complete group without a separator, so that backspace deletes a digit", () => {
  expect(formatPhoneEntry({ region: "US", digits: "202" })).toBe("202");
});
