import {
  countCodePoints,
  hasVisibleCharacter,
  normalizeText,
} from "../../i18n/userInput";

export const MAX_MESSAGE_LENGTH = 8000;

interface MessageBodyValidation {
  body: string;
  /** The number of code points over `MAX_MESSAGE_LENGTH`. */
  excessLength: number;
  isValid: boolean;
}

/** Normalizes and measures `text` as the server does, so that a draft is refused before it is cleared. */
export function validateMessageBody(text: string): MessageBodyValidation {
  const body = normalizeText(text);
  const excessLength = Math.max(0, countCodePoints(body) - MAX_MESSAGE_LENGTH);
  return {
    body,
    excessLength,
    isValid: excessLength === 0 && hasVisibleCharacter(body),
  };
}
