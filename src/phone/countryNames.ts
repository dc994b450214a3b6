import ar from "cldr-localenames-full/main/ar/territories.json";
import en from "cldr-localenames-full/main/en/territories.json";
import es from "cldr-localenames-full/main/es/territories.json";
import fa from "cldr-localenames-full/main/fa/territories.json";
import fr from "cldr-localenames-full/main/fr/territories.json";
import id from "cldr-localenames-full/main/id/territories.json";
import ja from "cldr-localenames-full/main/ja/territories.json";
import ko from "cldr-localenames-full/main/ko/territories.json";
import pt from "cldr-localenames-full/main/pt/territories.json";
import th from "cldr-localenames-full/main/th/territories.json";
import vi from "cldr-localenames-full/main/vi/territories.json";
import zhHans from "cldr-localenames-full/main/zh-Hans/territories.json";
import zhHant from "cldr-localenames-full/main/zh-Hant/territories.json";
import type { CountryCode } from "libphonenumber-js/max";

import type { Language } from "../i18n/languages";

// Hermes has no Intl.DisplayNames, so the names come from the CLDR data that it would use.
const CLDR_LOCALES = {
  ...ar.main,
  ...en.main,
  ...es.main,
  ...fa.main,
  ...fr.main,
  ...id.main,
  ...ja.main,
  ...ko.main,
  ...pt.main,
  ...th.main,
  ...vi.main,
  ...zhHans.main,
  ...zhHant.main,
};

export function getCountryName(
  region: CountryCode,
  language: Language,
): string {
  return CLDR_LOCALES[language].localeDisplayNames.territories[region];
}
