import { globSync, readFileSync } from "node:fs";

import { LANGUAGES } from "../../src/i18n/languages";
import { findUnusedKeys } from "./findUnusedKeys";
import {
  listLanguages,
  listNamespaces,
  readCognates,
  readTranslations,
} from "./localeFiles";
import { validateTranslations } from "./validateTranslations";

describe("the app's translations", () => {
  const english = readTranslations("en");

  test.each(listLanguages())("%s is complete", (language) => {
    const errors = validateTranslations({
      language,
      translations: readTranslations(language),
      english,
      cognates: readCognates(language),
    });

    expect(errors).toEqual([]);
  });

  test.each(listLanguages())("the app loads every file of %s", (language) => {
    expect(Object.keys(LANGUAGES[language].resources).sort()).toEqual(
      listNamespaces(language),
    );
  });

  test("every key is used", () => {
    const filePaths = globSync(["app.config.ts", "{app,src}/**/*.{ts,tsx}"], {
      exclude: ["**/*.test.*", "**/testing/**"],
    });
    const sources = Object.fromEntries(
      filePaths.map((filePath) => [filePath, readFileSync(filePath, "utf8")]),
    );

    expect(findUnusedKeys(Object.keys(english), sources)).toEqual([]);
  });
});

describe("validation", () => {
  const title = { title: "Call {{name}} on Linnet" };
  const posts = {
    posts_one: "One post",
    posts_other: "{{count, number}} posts",
  };
  const frenchPosts = "{{count, number}} publications";

  test.each([
    ["title: missing", "fr", title, {}],
    ["extra: unexpected", "fr", {}, { extra: "En trop" }],
    [
      "title: expected placeholders [{{name}}]",
      "fr",
      title,
      { title: "Appeler {{nom}}" },
    ],
    ["title: English [call on]", "fr", title, title],
    ["title: English [call]", "ja", title, { title: "Linnetで{{name}}にCall" }],
    [
      "posts_many: missing",
      "fr",
      posts,
      { posts_one: frenchPosts, posts_other: frenchPosts },
    ],
    [
      "posts_one: expected placeholders [{{count, number}}]",
      "fa",
      posts,
      { posts_one: "یک پست", posts_other: "{{count, number}} پست" },
    ],
  ])("reports %j in %s", (expected, language, english, translations) => {
    expect(validateTranslations({ language, english, translations })).toEqual([
      expected,
    ]);
  });

  test("accepts a listed cognate", () => {
    const english = { title: "Contacts" };

    expect(
      validateTranslations({
        language: "fr",
        english,
        translations: english,
        cognates: ["contacts"],
      }),
    ).toEqual([]);
  });

  test("a key is used only if a string or template of its namespace can produce it", () => {
    const source = 'useTranslation("sms"); t("title"); t(`status.${status}`);';
    const keys = ["sms:title", "sms:status.sent", "sms:hint", "rates:title"];

    expect(findUnusedKeys(keys, { "Screen.tsx": source })).toEqual([
      "sms:hint",
      "rates:title",
    ]);
  });
});
