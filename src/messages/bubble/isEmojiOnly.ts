import createEmojiPattern from "emoji-regex";

const MAX_EMOJI_COUNT = 3;
const EMOJI_PATTERN = createEmojiPattern();

/** Returns whether `text` is one to three emoji, which are drawn large and without a bubble. */
export function isEmojiOnly(text: string): boolean {
  const emojiCount = text.match(EMOJI_PATTERN)?.length ?? 0;
  return (
    emojiCount > 0 &&
    emojiCount <= MAX_EMOJI_COUNT &&
    text.replace(EMOJI_PATTERN, "").trim() === ""
  );
}
