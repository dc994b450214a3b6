import { normalizeSearchText } from "../i18n/search";

const MAX_TERM_COUNT = 8;

/** A message matches when it contains every term, in any order. */
export function getSearchTerms(searchText: string): string[] {
  return normalizeSearchText(searchText)
    .split(/\s+/)
    .filter(Boolean)
    .slice(0, MAX_TERM_COUNT);
}
