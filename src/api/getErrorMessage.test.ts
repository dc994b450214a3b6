import { ApiError } from "./ApiError";
import { getErrorMessage } from "./getErrorMessage";

test("translates the code of an API error", () => {
  expect(
    getErrorMessage(new ApiError("code_incorrect", "code does not match")),
  ).toBe("Code incorrect");
});

test.each([
  [
    "an unknown code",
    new ApiError("added_in_a_later_version", "technical text"),
  ],
  ["a programming error", new TypeError("technical text")],
])("uses the generic text for %s", (_name, error) => {
  expect(getErrorMessage(error)).toBe(
    "Linnet ran into a problem. Please try again.",
  );
});
