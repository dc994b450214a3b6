import { EMOJI_CATEGORIES } from "./emojiCategories";
import { applySkinTone, SKIN_TONES } from "./skinTones";

const VALID_EMOJI_PATTERN = new RegExp("^\\p{RGI_Emoji}$", "v");

test.each([
  ["👍", "medium", "👍🏽"],
  ["✌️", "dark", "✌🏿"],
  ["✌️", "default", "✌️"],
  ["👩‍🚀", "light", "👩🏻‍🚀"],
  ["🧑‍🤝‍🧑", "mediumDark", "🧑🏾‍🤝‍🧑🏾"],
  ["👨‍👩‍👧", "dark", "👨‍👩‍👧"],
  ["❤️", "dark", "❤️"],
])("%s with the %s skin tone is %s", (emoji, skinTone, expected) => {
  expect(applySkinTone(emoji, skinTone)).toBe(expected);
});

test("every emoji is a valid sequence in every skin tone", () => {
  const variants = EMOJI_CATEGORIES.flatMap(({ emojis }) => emojis).flatMap(
    (emoji) => SKIN_TONES.map((skinTone) => applySkinTone(emoji, skinTone)),
  );

  expect(variants.filter((emoji) => !VALID_EMOJI_PATTERN.test(emoji))).toEqual(
    [],
  );
});
