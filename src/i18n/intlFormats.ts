import { getCalendars, getLocales } from "expo-localization";

import { getLanguageCode } from "./getLanguageCode";
import { LANGUAGES } from "./languages";
import { getLanguage } from "./languageStore";

function getLocale(): string {
  const language = getLanguage();
  const deviceLocale = getLocales().find(
    (locale) => getLanguageCode(locale.languageTag) === language,
  );
  return deviceLocale?.languageTag ?? LANGUAGES[language].defaultLocale;
}

/** Constructing an Intl format on Hermes is too slow to repeat for each list row. */
function memoizeFormat<Options, Format>(
  createFormat: (locale: string, options?: Options) => Format,
) {
  const formats = new Map<string, Format>();
  return (options?: Options): Format => {
    const key = JSON.stringify([
      getLanguage(),
      new Date().getTimezoneOffset(),
      options,
    ]);
    const format = formats.get(key) ?? createFormat(getLocale(), options);
    formats.set(key, format);
    return format;
  };
}

export const getNumberFormat = memoizeFormat(
  (locale, options?: Intl.NumberFormatOptions) =>
    new Intl.NumberFormat(locale, options),
);

export const getDateTimeFormat = memoizeFormat(
  (locale, options?: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale, {
      ...(getCalendars()[0].uses24hourClock && { hourCycle: "h23" }),
      ...options,
    }),
);
