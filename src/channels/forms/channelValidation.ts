import { normalizeSearchText } from "../../i18n/search";
import { countCodePoints, hasVisibleCharacter } from "../../i18n/userInput";
import {
  type HandleError,
  MAX_HANDLE_LENGTH,
  MIN_HANDLE_LENGTH,
  validateHandle,
} from "../../profile/profileValidation";

export const MAX_NAME_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 500;

const SLUG_ERRORS = {
  handleCharacters: "slugCharacters",
  handleLength: "slugLength",
  handleUnderscore: "slugUnderscore",
  handleTaken: "slugTaken",
} as const;

export type SlugError = (typeof SLUG_ERRORS)[HandleError];

export function validateName(name: string): "nameMissing" | "tooLong" | null {
  if (!hasVisibleCharacter(name)) {
    return "nameMissing";
  }
  return countCodePoints(name) > MAX_NAME_LENGTH ? "tooLong" : null;
}

/** Slugs have the format of handles. Only the server knows whether one is taken. */
export function validateSlug(slug: string): SlugError | null {
  const handleError = validateHandle(slug);
  return handleError && SLUG_ERRORS[handleError];
}

/** Returns whether further typing can make `slug` valid, as with "my_". */
export function isSlugPrefix(slug: string): boolean {
  return validateSlug(`${slug}a`.padEnd(MIN_HANDLE_LENGTH, "a")) === null;
}

/** Returns "" for a name without Latin letters or digits. */
export function suggestSlug(name: string): string {
  const words =
    normalizeSearchText(name)
      .replace(/['’]/g, "")
      .match(/[a-z0-9]+/g) ?? [];
  return words.join("_").slice(0, MAX_HANDLE_LENGTH).replace(/_$/, "");
}
