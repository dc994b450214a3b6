/** Prints the emoji catalog as JSON or, given a language code, that language's search keywords as TSV. */
import { readFileSync } from "node:fs";

import emojiGroups from "unicode-emoji-json/data-by-group.json";

import { normalizeKeyword } from "../src/emoji/searchEmojis";

/** Newer emoji are missing from the fonts of phones that are still in common use. */
const MAX_EMOJI_VERSION = 15;
const LIGHT_SKIN_TONE = "\u{1f3fb}";
const VARIATION_SELECTOR = "\ufe0f";
const ZERO_WIDTH_JOINER = "\u200d";
// A handshake between two people takes no skin tone of its own.
const MODIFIER_BASE_PATTERN = /(?!🤝\u200d)(\p{Emoji_Modifier_Base})\ufe0f?/gu;
const FLAG_PATTERN = /^\p{Regional_Indicator}{2}$/u;
const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 0x41;

interface AnnotationFile {
  annotations: {
    annotations: Record<string, { tts?: string[]; default?: string[] }>;
  };
}

interface TerritoryFile {
  main: Record<
    string,
    { localeDisplayNames: { territories: Record<string, string> } }
  >;
}

const groups = emojiGroups.map(({ slug, emojis }) => ({
  slug,
  entries: emojis.filter(
    (entry) => Number(entry.emoji_version) <= MAX_EMOJI_VERSION,
  ),
}));
const allEntries = groups.flatMap((group) => group.entries);

function readPackageFile<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(require.resolve(filePath), "utf8")) as Content;
}

function getRegionCode(flag: string): string {
  return String.fromCodePoint(
    ...[...flag].map(
      (indicator) =>
        Number(indicator.codePointAt(0)) - REGIONAL_INDICATOR_OFFSET,
    ),
  );
}

function formatCatalog(): string {
  const emojisByGroup = groups.map(({ slug, entries }) => [
    slug,
    entries.map((entry) => entry.emoji).join(" "),
  ]);
  const lightVariants = allEntries
    .filter(
      (entry) =>
        Number(entry.skin_tone_support_unicode_version) <= MAX_EMOJI_VERSION,
    )
    .map(({ emoji }) => [
      emoji,
      emoji.replace(MODIFIER_BASE_PATTERN, `$1${LIGHT_SKIN_TONE}`),
    ]);
  const catalog = {
    groups: Object.fromEntries(emojisByGroup),
    lightVariants: Object.fromEntries(lightVariants),
  };
  return JSON.stringify(catalog, null, 2);
}

/** Each line has an emoji, its name and its other keywords. */
function formatKeywords(language: string): string {
  // CLDR omits a language's default script from this package's paths.
  const annotationLocale = language === "zh-Hans" ? "zh" : language;
  const { annotations } = readPackageFile<AnnotationFile>(
    `cldr-annotations-full/annotations/${annotationLocale}/annotations.json`,
  ).annotations;
  const territories = readPackageFile<TerritoryFile>(
    `cldr-localenames-full/main/${language}/territories.json`,
  ).main[language]?.localeDisplayNames.territories;

  function listKeywords(emoji: string): string[] {
    if (FLAG_PATTERN.test(emoji)) {
      const regionCode = getRegionCode(emoji);
      return [territories?.[regionCode] ?? regionCode];
    }
    // A sequence that CLDR does not annotate, such as a family, takes the keywords of its parts.
    const parts = annotations[emoji] ? [emoji] : emoji.split(ZERO_WIDTH_JOINER);
    return parts.flatMap((part) => [
      ...(annotations[part]?.tts ?? []),
      ...(annotations[part]?.default ?? []),
    ]);
  }

  return allEntries
    .map(({ emoji, name }) => {
      const keywords = [
        ...(language === "en" ? [name] : []),
        ...listKeywords(emoji.replaceAll(VARIATION_SELECTOR, "")),
      ];
      return [emoji, ...new Set(keywords.map(normalizeKeyword))].join("\t");
    })
    .join("\n");
}

const [language] = process.argv.slice(2);
console.log(language ? formatKeywords(language) : formatCatalog());
