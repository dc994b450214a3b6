import { MAX_MESSAGE_LENGTH, validateMessageBody } from "./validateMessageBody";

test("a body is trimmed and normalized to NFC", () => {
  expect(validateMessageBody(" cafe\u0301\n")).toMatchObject({
    body: "caf\u00e9",
    isValid: true,
  });
});

test.each(["", " \n", "\u200b\u200d", "\u3164", "\u2800", "\u0301"])(
  "%j has no visible character and is invalid",
  (text) => {
    expect(validateMessageBody(text).isValid).toBe(false);
  },
);

test("the length is counted in code points", () => {
  expect(validateMessageBody("🎉".repeat(MAX_MESSAGE_LENGTH)).isValid).toBe(
    true,
  );
});

test("a body over the limit reports its excess length", () => {
  expect(validateMessageBody("a".repeat(MAX_MESSAGE_LENGTH + 2))).toMatchObject(
    { excessLength: 2, isValid: false },
  );
});
