const COLLAPSED_LINE_COUNT = 12;
const COLLAPSED_CODE_POINT_COUNT = 500;
/** Text must exceed a limit by this factor, so that expanding it never reveals only a few words. */
const MIN_OVERFLOW_FACTOR = 1.5;
/** Bounded, because some scripts have no spaces between words. */
const LAST_WORD_PATTERN = /\s\S{1,20}$/;

/** Returns how many UTF-16 units of `text` are shown while collapsed: all of them for short text. */
export function getCollapsedLength(text: string): number {
  const lines = text.split("\n");
  const isLong =
    lines.length > COLLAPSED_LINE_COUNT * MIN_OVERFLOW_FACTOR ||
    Array.from(text).length > COLLAPSED_CODE_POINT_COUNT * MIN_OVERFLOW_FACTOR;
  if (!isLong) {
    return text.length;
  }
  const leadingLines = lines.slice(0, COLLAPSED_LINE_COUNT).join("\n");
  const prefix = Array.from(leadingLines)
    .slice(0, COLLAPSED_CODE_POINT_COUNT)
    .join("");
  const isInsideWord = /\S/.test(text.charAt(prefix.length));
  return (
    isInsideWord ? prefix.replace(LAST_WORD_PATTERN, "") : prefix
  ).trimEnd().length;
}
