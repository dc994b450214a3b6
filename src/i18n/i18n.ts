import "./polyfills";

import i18next from "i18next";
import { initReactI18next } from "react-i18next";

import { addSingularForms } from "./addSingularForms";
import { DEFAULT_LANGUAGE, LANGUAGE_CODES, LANGUAGES } from "./languages";
import { getLanguage, useLanguageStore } from "./languageStore";
import { getNumberFormat } from "./intlFormats";
import type { en } from "./locales/en";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

export const i18n = i18next;

void i18n.use(initReactI18next).init({
  lng: getLanguage(),
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: "common",
  resources: Object.fromEntries(
    LANGUAGE_CODES.map((language) => [
      language,
      addSingularForms(LANGUAGES[language].resources),
    ]),
  ),
  initAsync: false,
  interpolation: { escapeValue: false },
});

// The built-in formatter ignores the region, which decides the digits in Arabic.
i18n.services.formatter?.add("number", (value: number) =>
  getNumberFormat().format(value),
);

useLanguageStore.subscribe(
  ({ language }) => void i18n.changeLanguage(language),
);
