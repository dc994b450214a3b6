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

test.each([
  [null, "Wait a little and try again."],
  [1, "Try again in 1 second."],
  [59, "Try again in 59 seconds."],
  [61, "Try again in 2 minutes."],
  [3600, "Try again in 1 hour."],
  [3601, "Try again in 2 hours."],
])(
  "a rate limit with retryAfterSeconds=%s says %j",
  (retryAfterSeconds, expectedText) => {
    const error = new ApiError("rate_limited", "limit exceeded", {
      retryAfterSeconds,
    });

    expect(getErrorMessage(error)).toBe(`Too many attempts. ${expectedText}`);
  },
);

test("an oversized request names the limit", () => {
  const error = new ApiError("payload_too_large", "limit exceeded", {
    maxSizeBytes: 1_000_000,
  });

  expect(getErrorMessage(error)).toBe(
    "That is too large to send. The limit is 1 MB.",
  );
});
