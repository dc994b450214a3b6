import { parseCodeInput } from "./parseCodeInput";

test.each([
  ["a typed digit", "045", "04", "045"],
  ["a deleted digit", "04", "045", "04"],
  ["Arabic-Indic digits", "٠٤٥٦١٢", "", "045612"],
  ["a letter", "04a", "04", "04"],
  ["a seventh digit", "0456129", "045612", "045612"],
  ["a pasted code with a separator", "045-612", "", "045612"],
  ["a pasted message", "Valid for 10 minutes: 045612", "", "045612"],
  ["a code pasted after typed digits", "99045612", "99", "045612"],
  ["an autofilled code that replaces typed digits", "045612", "04", "045612"],
])("parses %s", (_name, text, previousCode, expectedCode) => {
  expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
});
