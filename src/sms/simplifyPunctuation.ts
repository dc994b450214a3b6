const REPLACEMENTS: [RegExp, string][] = [
  [/[‘’‚‛′`´]/g, "'"],
  [/[“”„‟″«»]/g, '"'],
  [/[\u2010-\u2015\u2212]/g, "-"],
  [/…/g, "..."],
  [/[\t\u00a0\u2000-\u200a\u202f]/g, " "],
  [/[\u00ad\u200b\u2060\ufeff]/g, ""],
];

/** Replaces the typographic quotes, dashes and spaces that keyboards insert with their GSM-7 equivalents. */
export function simplifyPunctuation(text: string): string {
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}
