import { isEmojiOnly } from "./isEmojiOnly";

test.each(["👍", "❤️", "👨‍👩‍👧‍👦", "🇻🇳 👍🏽 🎉"])(
  "%s is drawn without a bubble",
  (text) => {
    expect(isEmojiOnly(text)).toBe(true);
  },
);

test.each(["", "123", "ok 👍", "🎉🎉🎉🎉"])(
  "%j is drawn in a bubble",
  (text) => {
    expect(isEmojiOnly(text)).toBe(false);
  },
);
