import { getLocales } from "expo-localization";

import { LANGUAGE_CODES } from "../i18n/languages";
import {
  getCountry,
  getDeviceRegion,
  listCountries,
  searchCountries,
} from "./countries";

test("describes a country in the given language", () => {
  expect(getCountry("EG", "ar")).toEqual({
    region: "EG",
    name: "مصر",
    flag: "🇪🇬",
    callingCode: "+20",
  });
});

test.each(LANGUAGE_CODES)("names every country in %s", (language) => {
  expect(listCountries(language).filter(({ name }) => !name)).toEqual([]);
});

test.each([
  ["a name without its accents", "en", "reunion", "RE"],
  ["a prefix before a substring", "en", "guinea", "GN"],
  ["a calling code", "en", "+84", "VN"],
  ["a calling code in Arabic-Indic digits", "ar", "٩٦٦", "SA"],
  ["an Arabic name without its hamza", "ar", "الاردن", "JO"],
  ["an English name in another language", "ar", "japan", "JP"],
  ["an ISO code", "en", "nz", "NZ"],
])("finds %s", (_name, language, searchText, expectedRegion) => {
  const [firstMatch] = searchCountries(listCountries(language), searchText);

  expect(firstMatch.region).toBe(expectedRegion);
});

test("a blank search matches every country", () => {
  const countries = listCountries("en");

  expect(searchCountries(countries, " ")).toEqual(countries);
});

test.each([
  [[null, "419", "MX"], "MX"],
  [[null], "US"],
])("device regions %j select %s", (regionCodes, expectedRegion) => {
  jest
    .mocked(getLocales)
    .mockReturnValueOnce(regionCodes.map((regionCode) => ({ regionCode })));

  expect(getDeviceRegion()).toBe(expectedRegion);
});
