import { normalizeDigits } from "../phone/normalizeDigits";

export const CODE_LENGTH = 6;

const COMPLETE_CODE_PATTERN = /(?:^|\D)(\d{3}[\s-]?\d{3})(?!\d)/;

/** Returns the digits in a code field's text. A pasted code, or a message containing one, replaces `previousCode`. */
export function parseCodeInput(text: string, previousCode: string): string {
  const normalizedText = normalizeDigits(text);
  const insertedText = normalizedText.startsWith(previousCode)
    ? normalizedText.slice(previousCode.length)
    : normalizedText;
  const codeText =
    COMPLETE_CODE_PATTERN.exec(insertedText)?.[1] ?? normalizedText;
  return codeText.replace(/\D/g, "").slice(0, CODE_LENGTH);
}
