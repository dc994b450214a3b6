import { normalizeSearchText } from "../i18n/search";

const HIRAGANA_PATTERN = /[\u3041-\u3096]/g;
const KATAKANA_OFFSET = 0x60;

export interface KeywordEntry {
  emoji: string;
  /** Normalized for search. The first is the emoji's name. */
  keywords: string[];
}

/** Also folds kana, because a Japanese keyboard produces hiragana until the user converts it. */
export function normalizeKeyword(text: string): string {
  return normalizeSearchText(text)
    .replaceAll("œ", "oe")
    .replace(HIRAGANA_PATTERN, (letter) =>
      String.fromCharCode(letter.charCodeAt(0) + KATAKANA_OFFSET),
    );
}

export function parseKeywordFile(text: string): KeywordEntry[] {
  return text
    .trimEnd()
    .split("\n")
    .map((line) => {
      const [emoji = "", ...keywords] = line.split("\t");
      return { emoji, keywords };
    });
}

/** Lower is better, and Infinity is no match. A substring matches because Chinese, Japanese and Thai have no spaces. */
function rankTerm({ emoji, keywords }: KeywordEntry, term: string): number {
  const text = ` ${emoji} ${keywords.join(" ")} `;
  if (!text.includes(term)) {
    return Infinity;
  }
  const criteria = [
    keywords[0] === term,
    ` ${keywords[0]} `.includes(` ${term} `),
    text.includes(` ${term} `),
    text.includes(` ${term}`),
  ];
  return criteria.filter((isMet) => !isMet).length;
}

/** Returns the emoji that match every word of `searchText`, best match first. */
export function searchEmojis(
  entries: KeywordEntry[],
  searchText: string,
): string[] {
  const terms = normalizeKeyword(searchText).trim().split(/\s+/);
  const matches = entries
    .map((entry) => ({
      emoji: entry.emoji,
      rank: terms.reduce((sum, term) => sum + rankTerm(entry, term), 0),
    }))
    .filter(({ rank }) => rank < Infinity)
    .sort((first, second) => first.rank - second.rank);
  return [...new Set(matches.map(({ emoji }) => emoji))];
}
