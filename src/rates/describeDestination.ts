import { isSupportedCountry } from "libphonenumber-js/max";

import { i18n } from "../i18n/i18n";
import { joinDetails } from "../i18n/joinDetails";
import { getLanguage } from "../i18n/languageStore";
import { type Country, getCountry } from "../phone/countries";
import type { Quote } from "./useQuote";

/** A number such as +800 belongs to no country. */
export function getQuoteCountry({
  region,
}: Quote): Pick<Country, "flag" | "name"> {
  return isSupportedCountry(region)
    ? getCountry(region, getLanguage())
    : { flag: "", name: i18n.t("international", { ns: "rates" }) };
}

/** Returns "🇦🇺 Australia · Mobile". */
export function describeDestination(quote: Quote): string {
  const { flag, name } = getQuoteCountry(quote);
  const lineType = i18n.t(`lineTypes.${quote.lineType}`, { ns: "rates" });
  return joinDetails([`${flag} ${name}`, lineType]);
}
