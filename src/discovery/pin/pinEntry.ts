import { normalizeDigits } from "../../phone/normalizeDigits";

export const PIN_LENGTH = 8;

const LINK_PATTERN = /find-by-pin\?pin=(\w+)/i;
const SEPARATOR_PATTERN = /[\s\p{Pd}\p{Cf}]/gu;

export type PinError = "ambiguousCharacter" | "invalidCharacter" | "tooLong";

export function containsPinLink(text: string): boolean {
  return LINK_PATTERN.test(text);
}

/** Reads typed text, or a pasted invitation that contains a PIN link. */
export function normalizePin(text: string): string {
  const pin = LINK_PATTERN.exec(text)?.[1] ?? text;
  return normalizeDigits(pin.normalize("NFKC"))
    .replace(SEPARATOR_PATTERN, "")
    .toUpperCase();
}

/** Returns null for a valid PIN and for a prefix of one. */
export function findPinError(pin: string): PinError | null {
  if (/[^A-Z0-9]/.test(pin)) {
    return "invalidCharacter";
  }
  if (/[0O1I]/.test(pin)) {
    return "ambiguousCharacter";
  }
  return pin.length > PIN_LENGTH ? "tooLong" : null;
}
