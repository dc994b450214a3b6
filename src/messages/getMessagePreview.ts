import type { Message } from "./data/types";

/** More code points than fit on one line; it bounds text layout and the screen reader label. */
const MAX_PREVIEW_LENGTH = 140;

/** Returns a one-line summary of `message`. */
export function getMessagePreview(message: Pick<Message, "body">): string {
  const singleLineBody = (message.body ?? "").replace(/\s+/g, " ");
  return Array.from(singleLineBody).slice(0, MAX_PREVIEW_LENGTH).join("");
}
