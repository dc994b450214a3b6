import { getLocales } from "expo-localization";
import {
  type CountryCode,
  getCountries,
  getCountryCallingCode,
  isSupportedCountry,
} from "libphonenumber-js/max";

import type { Language } from "../i18n/languages";
import { normalizeSearchText } from "../i18n/search";
import { getCountryName } from "./countryNames";
import { normalizePhoneText } from "./phoneNumbers";

const FALLBACK_REGION: CountryCode = "US";
const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - "A".charCodeAt(0);
const CALLING_CODE_QUERY_PATTERN = /^(?:\+|00)?(\d*)$/;

export interface Country {
  region: CountryCode;
  name: string;
  flag: string;
  /** With its plus sign: "+61". */
  callingCode: string;
}

export function getCountry(region: CountryCode, language: Language): Country {
  return {
    region,
    name: getCountryName(region, language),
    flag: region.replace(/./g, (letter) =>
      String.fromCodePoint(letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET),
    ),
    callingCode: `+${getCountryCallingCode(region)}`,
  };
}

export function getDeviceRegion(): CountryCode {
  const regionCodes = getLocales().map((locale) => locale.regionCode ?? "");
  return (
    regionCodes.find((code) => isSupportedCountry(code)) ?? FALLBACK_REGION
  );
}

/** Returns every country in the alphabetical order of `language`. */
export function listCountries(language: Language): Country[] {
  const collator = new Intl.Collator(language);
  return getCountries()
    .map((region) => getCountry(region, language))
    .sort((first, second) => collator.compare(first.name, second.name));
}

/** Matches a calling code, an ISO code, or a local or English name. Prefix matches come first. */
export function searchCountries(
  countries: Country[],
  searchText: string,
): Country[] {
  const query = normalizeSearchText(normalizePhoneText(searchText).trim());
  const callingCodeDigits = CALLING_CODE_QUERY_PATTERN.exec(query)?.[1];
  if (callingCodeDigits !== undefined) {
    return countries.filter((country) =>
      country.callingCode.startsWith(`+${callingCodeDigits}`),
    );
  }

  const prefixMatches: Country[] = [];
  const otherMatches: Country[] = [];
  for (const country of countries) {
    const terms = [
      country.name,
      getCountryName(country.region, "en"),
      country.region,
    ].map(normalizeSearchText);
    if (terms.some((term) => term.startsWith(query))) {
      prefixMatches.push(country);
    } else if (terms.some((term) => term.includes(query))) {
      otherMatches.push(country);
    }
  }
  return [...prefixMatches, ...otherMatches];
}
