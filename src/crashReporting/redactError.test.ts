import { ApiError } from "../api/ApiError";
import { redactError } from "./redactError";

const PRIVATE_TEXT = "call +12025550100\n    at door 4411";

test.each([
  new SyntaxError(PRIVATE_TEXT),
  new ApiError("invalid_phone", PRIVATE_TEXT),
  PRIVATE_TEXT,
])("report %# has no phone number or message text", (thrownValue) => {
  const { message, stack } = redactError(thrownValue);

  expect(`${message} ${stack}`).not.toMatch(/2025550100|door/);
});

test("a report keeps the error's type and frames", () => {
  const { message, stack } = redactError(new SyntaxError(PRIVATE_TEXT));

  expect(message).toBe("SyntaxError");
  expect(stack).toContain("redactError.test.ts");
});
