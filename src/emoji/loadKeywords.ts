import type { Language } from "../i18n/languages";
import type { Files } from "../services/Files";
import { type KeywordEntry, parseKeywordFile } from "./searchEmojis";

// Assets rather than modules, which keeps them out of the JavaScript bundle.
const KEYWORD_ASSETS: Record<Language, number> = {
  ar: require("./generated/keywords/ar.tsv"),
  en: require("./generated/keywords/en.tsv"),
  es: require("./generated/keywords/es.tsv"),
  fa: require("./generated/keywords/fa.tsv"),
  fr: require("./generated/keywords/fr.tsv"),
  id: require("./generated/keywords/id.tsv"),
  ja: require("./generated/keywords/ja.tsv"),
  ko: require("./generated/keywords/ko.tsv"),
  pt: require("./generated/keywords/pt.tsv"),
  th: require("./generated/keywords/th.tsv"),
  vi: require("./generated/keywords/vi.tsv"),
  "zh-Hans": require("./generated/keywords/zh-Hans.tsv"),
  "zh-Hant": require("./generated/keywords/zh-Hant.tsv"),
};

/** Resolves with the entries of `language`, followed by the English ones. */
export async function loadKeywords(
  files: Files,
  language: Language,
): Promise<KeywordEntry[]> {
  const texts = await Promise.all(
    [...new Set<Language>([language, "en"])].map((code) =>
      files.readAssetText(KEYWORD_ASSETS[code]),
    ),
  );
  return texts.flatMap(parseKeywordFile);
}
