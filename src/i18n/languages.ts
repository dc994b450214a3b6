import { ar } from "./locales/ar";
import { en } from "./locales/en";
import { es } from "./locales/es";
import { fa } from "./locales/fa";
import { fr } from "./locales/fr";
import { id } from "./locales/id";
import { pt } from "./locales/pt";
import { th } from "./locales/th";
import { vi } from "./locales/vi";
import { ja } from "./locales/ja";
import { ko } from "./locales/ko";
import { zhHans } from "./locales/zh-Hans";
import { zhHant } from "./locales/zh-Hant";

export type Direction = "ltr" | "rtl";

interface LanguageDefinition {
  nativeName: string;
  direction: Direction;
  /** BCP 47 tag for dates and numbers, unless the device has a regional variant of the language. */
  defaultLocale: string;
  resources: Record<keyof typeof en, object>;
}

export const LANGUAGES = {
  en: {
    nativeName: "English",
    direction: "ltr",
    defaultLocale: "en-US",
    resources: en,
  },
  ar: {
    nativeName: "العربية",
    direction: "rtl",
    defaultLocale: "ar-EG",
    resources: ar,
  },
  fr: {
    nativeName: "Français",
    direction: "ltr",
    defaultLocale: "fr-FR",
    resources: fr,
  },
  th: {
    nativeName: "ไทย",
    direction: "ltr",
    defaultLocale: "th-TH",
    resources: th,
  },
  es: {
    nativeName: "Español",
    direction: "ltr",
    defaultLocale: "es-419",
    resources: es,
  },
  fa: {
    nativeName: "فارسی",
    direction: "rtl",
    defaultLocale: "fa-IR",
    resources: fa,
  },
  id: {
    nativeName: "Bahasa Indonesia",
    direction: "ltr",
    defaultLocale: "id-ID",
    resources: id,
  },
  pt: {
    nativeName: "Português",
    direction: "ltr",
    defaultLocale: "pt-BR",
    resources: pt,
  },
  vi: {
    nativeName: "Tiếng Việt",
    direction: "ltr",
    defaultLocale: "vi-VN",
    resources: vi,
  },
  ja: {
    nativeName: "日本語",
    direction: "ltr",
    defaultLocale: "ja-JP",
    resources: ja,
  },
  ko: {
    nativeName: "한국어",
    direction: "ltr",
    defaultLocale: "ko-KR",
    resources: ko,
  },
  "zh-Hans": {
    nativeName: "简体中文",
    direction: "ltr",
    defaultLocale: "zh-Hans-CN",
    resources: zhHans,
  },
  "zh-Hant": {
    nativeName: "繁體中文",
    direction: "ltr",
    defaultLocale: "zh-Hant-TW",
    resources: zhHant,
  },
} satisfies Record<string, LanguageDefinition>;

export type Language = keyof typeof LANGUAGES;

export const DEFAULT_LANGUAGE: Language = "en";

export function isLanguage(value: unknown): value is Language {
  return typeof value === "string" && Object.hasOwn(LANGUAGES, value);
}

export const LANGUAGE_CODES = Object.keys(LANGUAGES).filter(isLanguage);
