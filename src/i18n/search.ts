// Latin and Arabic diacritics, tatweel and ZWNJ. Thai and Japanese marks change the word, so they are kept.
const IGNORED_CHARACTER_PATTERN =
  /[\u0300-\u036f\u064b-\u065f]|\u0640|\u0670|\u200c/g;

/** Letters that users treat as equal but Unicode normalization does not. */
const LETTER_EQUIVALENTS: Record<string, string> = {
  "\u0111": "d", // Vietnamese d with stroke
  "\u06cc": "\u064a", // Persian yeh
  "\u0649": "\u064a", // alef maksura
  "\u06a9": "\u0643", // Persian kaf
};

const EQUIVALENT_LETTER_PATTERN = new RegExp(
  Object.keys(LETTER_EQUIVALENTS).join("|"),
  "g",
);

/** Folds case, width, diacritics and letter variants. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(IGNORED_CHARACTER_PATTERN, "")
    .replace(
      EQUIVALENT_LETTER_PATTERN,
      (letter) => LETTER_EQUIVALENTS[letter] ?? letter,
    )
    .normalize("NFC");
}

/** Returns whether `text` contains `searchText`. A blank `searchText` matches everything. */
export function matchesSearch(text: string, searchText: string): boolean {
  const query = normalizeSearchText(searchText).trim();
  return query === "" || normalizeSearchText(text).includes(query);
}
