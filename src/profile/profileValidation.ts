import { countCodePoints, hasVisibleCharacter } from "../i18n/userInput";
import { normalizeDigits } from "../phone/normalizeDigits";

export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MIN_HANDLE_LENGTH = 3;
export const MAX_HANDLE_LENGTH = 32;

const HANDLE_CHARACTERS_PATTERN = /^[a-z0-9_]*$/;

export type DisplayNameError = "nameMissing" | "nameTooLong";
export type HandleError =
  "handleCharacters" | "handleLength" | "handleUnderscore" | "handleTaken";

export function normalizeHandle(text: string): string {
  return normalizeDigits(text).trim().replace(/^@/, "").toLowerCase();
}

/** `displayName` must be normalized. Its length is counted in code points, as on the server. */
export function validateDisplayName(
  displayName: string,
): DisplayNameError | null {
  if (!hasVisibleCharacter(displayName)) {
    return "nameMissing";
  }
  return countCodePoints(displayName) > MAX_DISPLAY_NAME_LENGTH
    ? "nameTooLong"
    : null;
}

/** `handle` must be normalized. Only the server knows whether it is taken. */
export function validateHandle(handle: string): HandleError | null {
  if (!HANDLE_CHARACTERS_PATTERN.test(handle)) {
    return "handleCharacters";
  }
  if (handle.length < MIN_HANDLE_LENGTH || handle.length > MAX_HANDLE_LENGTH) {
    return "handleLength";
  }
  return handle.startsWith("_") || handle.endsWith("_")
    ? "handleUnderscore"
    : null;
}
