const MENTION_QUERY_PATTERN = /(?<![\w@])@([^\s@]{0,32})$/;

/** Returns the text between an "@" and `cursorOffset`, or null if the cursor is not in a mention. */
export function findMentionQuery(
  text: string,
  cursorOffset: number,
): string | null {
  return MENTION_QUERY_PATTERN.exec(text.slice(0, cursorOffset))?.[1] ?? null;
}

/** Replaces the mention that ends at `cursorOffset` with `handle` and a space. */
export function completeMention(
  text: string,
  cursorOffset: number,
  handle: string,
): string {
  const completedText = text
    .slice(0, cursorOffset)
    .replace(MENTION_QUERY_PATTERN, `@${handle} `);
  return completedText + text.slice(cursorOffset).replace(/^ /, "");
}
