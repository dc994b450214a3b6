export const MAX_MESSAGE_LENGTH = 8000;

const VISIBLE_CHARACTER_PATTERN =
  /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u;

interface MessageBodyValidation {
  body: string;
  /** The number of code points over `MAX_MESSAGE_LENGTH`. */
  excessLength: number;
  isValid: boolean;
}

/** Normalizes and measures `text` as the server does, so that a draft is refused before it is cleared. */
export function validateMessageBody(text: string): MessageBodyValidation {
  const body = text.normalize("NFC").trim();
  const excessLength = Math.max(
    0,
    Array.from(body).length - MAX_MESSAGE_LENGTH,
  );
  return {
    body,
    excessLength,
    isValid: excessLength === 0 && VISIBLE_CHARACTER_PATTERN.test(body),
  };
}
