import { createInstance } from "i18next";

import openApi from "../../server/openapi.json";
import { addSingularForms } from "./addSingularForms";

const LANGUAGE_CODES = openApi.components.schemas.Language.enum;
const COUNTS = [0, 1, 2, 3, 11, 100, 1_000_000];
const nativeIntlDescriptors = Object.getOwnPropertyDescriptors(Intl);
const NativePluralRules = Intl.PluralRules;

let getLanguageCode;

// Hermes lacks these two classes.
beforeAll(() => {
  delete Intl.PluralRules;
  delete Intl.Locale;
  jest.isolateModules(() => {
    ({ getLanguageCode } = jest.requireActual("./getLanguageCode"));
  });
});

afterAll(() => {
  Object.defineProperties(Intl, nativeIntlDescriptors);
});

function listCategories(pluralRules) {
  return COUNTS.map((count) => pluralRules.select(count));
}

test("Arabic has six plural forms", () => {
  expect(listCategories(new Intl.PluralRules("ar"))).toEqual([
    "zero",
    "one",
    "two",
    "few",
    "many",
    "other",
    "other",
  ]);
});

test.each(LANGUAGE_CODES)(
  "%s selects the same plural texts as in Node",
  async (language) => {
    const expectedTexts = listCategories(new NativePluralRules(language));
    const texts = Object.fromEntries(
      expectedTexts.map((category) => [`key_${category}`, category]),
    );
    const t = await createInstance().init({
      lng: language,
      resources: { [language]: addSingularForms({ translation: texts }) },
    });

    expect(COUNTS.map((count) => t("key", { count }))).toEqual(expectedTexts);
  },
);

test.each([
  ["pt-PT", "pt"],
  ["zh", "zh-Hans"],
  ["zh-SG", "zh-Hans"],
  ["zh-Hans-HK", "zh-Hans"],
  ["zh-HK", "zh-Hant"],
  ["zh-TW", "zh-Hant"],
  ["zh-Hant-US", "zh-Hant"],
])("a device in %s uses %s", (languageTag, expected) => {
  expect(getLanguageCode(languageTag)).toBe(expected);
});
