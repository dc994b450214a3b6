import { normalizeSearchText } from "../i18n/search";

export interface Snippet {
  prefix: string;
  match: string;
  suffix: string;
}

// In code points. The prefix is short so that the match is within the visible line.
const MAX_PREFIX_LENGTH = 16;
const MAX_SUFFIX_LENGTH = 120;

/** Cuts `text` around the first occurrence of the normalized `term`, keeping its original spelling. */
export function buildSnippet(text: string, term: string): Snippet {
  const characters = Array.from(text.replace(/\s+/g, " "));
  const termOffset = normalizeSearchText(characters.join("")).indexOf(term);
  const startIndex = findSourceIndex(characters, termOffset);
  const endIndex =
    termOffset < 0 ? 0 : findSourceIndex(characters, termOffset + term.length);
  return {
    prefix: truncatePrefix(characters.slice(0, startIndex)),
    match: characters.slice(startIndex, endIndex).join(""),
    suffix: characters.slice(endIndex, endIndex + MAX_SUFFIX_LENGTH).join(""),
  };
}

/** Normalization changes lengths, so this bisects for the longest prefix within `normalizedOffset`. */
function findSourceIndex(
  characters: string[],
  normalizedOffset: number,
): number {
  let lowIndex = 0;
  let highIndex = characters.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    const prefix = normalizeSearchText(
      characters.slice(0, middleIndex).join(""),
    );
    if (prefix.length <= normalizedOffset) {
      lowIndex = middleIndex;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return lowIndex;
}

function truncatePrefix(characters: string[]): string {
  if (characters.length <= MAX_PREFIX_LENGTH) {
    return characters.join("");
  }
  const prefix = characters.slice(-MAX_PREFIX_LENGTH).join("");
  return `…${prefix.slice(prefix.indexOf(" ") + 1)}`;
}
