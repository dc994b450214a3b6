/** More code points than fit on one line; it bounds text layout and the screen reader label. */
const MAX_PREVIEW_LENGTH = 140;

/** Returns the start of `text`, on one line. */
export function truncatePreview(text: string): string {
  return Array.from(text.trim().replace(/\s+/g, " "))
    .slice(0, MAX_PREVIEW_LENGTH)
    .join("");
}
