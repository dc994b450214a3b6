import { i18n } from "./i18n";

/** Returns, for example, "Mobile · 12 min · $0.24", without the absent details. */
export function joinDetails(
  details: (string | 0 | false | null | undefined)[],
): string {
  // Translated, because a middle dot reads as a zero beside Arabic digits.
  return details.filter(Boolean).join(i18n.t("separator"));
}
