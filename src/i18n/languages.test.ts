import { LANGUAGE_CODES, LANGUAGES } from "./languages";

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function listKeys(resources, prefix = "") {
  return Object.entries(resources).flatMap(([key, value]) =>
    typeof value === "string"
      ? `${prefix}${key}`
      : listKeys(value, `${prefix}${key}.`),
  );
}

function listExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = listKeys(LANGUAGES.en.resources).flatMap((key) =>
    pluralCategories.map((category) =>
      key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`),
    ),
  );
  return [...new Set(keys)];
}

test.each(LANGUAGE_CODES)(
  "%s has every English key in each of its plural forms",
  (language) => {
    const keys = listKeys(LANGUAGES[language].resources);

    expect(keys.sort()).toEqual(listExpectedKeys(language).sort());
  },
);
