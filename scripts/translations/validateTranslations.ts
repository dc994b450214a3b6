import { PLURAL_SUFFIX_PATTERN, type Translations } from "./localeFiles";

const PLACEHOLDER_PATTERN = /\{\{.*?\}\}/g;
const COUNT_PLACEHOLDER = "{{count, number}}";
const WORD_PATTERN = /[a-z]{2,}(?:-[a-z]+)*/g;
const SAMPLE_COUNTS = Array.from({ length: 200 }, (_, count) => count);
const UNIVERSAL_WORDS = "linnet sms pin qr gif wi-fi kb mb gb km".split(" ");

interface ExpectedText {
  key: string;
  englishText: string;
  /** A plural form that applies to only one number can spell that number out. */
  isCountOptional: boolean;
}

function listExpectedTexts(english: Translations, language: string) {
  const pluralRules = new Intl.PluralRules(language);
  const sampleCategories = SAMPLE_COUNTS.map((count) =>
    pluralRules.select(count),
  );

  return Object.entries(english).flatMap(
    ([key, englishText]): ExpectedText[] => {
      if (!PLURAL_SUFFIX_PATTERN.test(key)) {
        return [{ key, englishText, isCountOptional: false }];
      }
      const baseKey = key.replace(PLURAL_SUFFIX_PATTERN, "");
      return pluralRules.resolvedOptions().pluralCategories.map((category) => ({
        key: `${baseKey}_${category}`,
        englishText: english[`${baseKey}_other`] ?? englishText,
        isCountOptional:
          sampleCategories.filter((sample) => sample === category).length === 1,
      }));
    },
  );
}

function formatPlaceholders(text: string, isCountOptional: boolean): string {
  const placeholders = new Set(text.match(PLACEHOLDER_PATTERN));
  if (isCountOptional) {
    placeholders.delete(COUNT_PLACEHOLDER);
  }
  return [...placeholders].sort().join(" ");
}

function listLatinWords(text: string): string[] {
  return (
    text.replace(PLACEHOLDER_PATTERN, " ").toLowerCase().match(WORD_PATTERN) ??
    []
  );
}

/** In the Latin script only an unchanged text counts as English; in other scripts every copied word does. */
function listEnglishWords(text: string, englishText: string, language: string) {
  const isLatinScript = new Intl.Locale(language).maximize().script === "Latn";
  if (language === "en" || (isLatinScript && text !== englishText)) {
    return [];
  }
  const englishWords = listLatinWords(englishText);
  return listLatinWords(text).filter((word) => englishWords.includes(word));
}

interface ValidationInput {
  language: string;
  translations: Translations;
  english: Translations;
  cognates?: string[];
}

/** Returns one message for each key that is missing, unexpected or wrong. */
export function validateTranslations({
  language,
  translations,
  english,
  cognates = [],
}: ValidationInput): string[] {
  const allowedWords = new Set(
    [...UNIVERSAL_WORDS, ...cognates].map((word) => word.toLowerCase()),
  );

  function validateText({ key, englishText, isCountOptional }: ExpectedText) {
    const text = translations[key];
    if (!text) {
      return `${key}: missing`;
    }
    const placeholders = formatPlaceholders(englishText, isCountOptional);
    if (formatPlaceholders(text, isCountOptional) !== placeholders) {
      return `${key}: expected placeholders [${placeholders}]`;
    }
    const words = listEnglishWords(
      text,
      english[key] ?? englishText,
      language,
    ).filter((word) => !allowedWords.has(word));
    return words.length > 0 ? `${key}: English [${words.join(" ")}]` : [];
  }

  const expectedTexts = new Map(
    listExpectedTexts(english, language).map((text) => [text.key, text]),
  );
  return [
    ...[...expectedTexts.values()].flatMap(validateText),
    ...Object.keys(translations)
      .filter((key) => !expectedTexts.has(key))
      .map((key) => `${key}: unexpected`),
  ];
}
