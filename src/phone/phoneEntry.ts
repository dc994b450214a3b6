import {
  AsYouType,
  type CountryCode,
  getCountryCallingCode,
  parseIncompletePhoneNumber,
} from "libphonenumber-js/max";
import metadata from "libphonenumber-js/max/metadata";

import { normalizePhoneText, parsePhoneNumber } from "./phoneNumbers";

/** Room for the longest exit code before the 15 digits of an E.164 number. */
export const MAX_ENTRY_LENGTH = 20;

/** A number being typed beside a country picker. */
export interface PhoneEntry {
  region: CountryCode;
  /** National digits, or "+" and the start of a calling code. */
  digits: string;
}

/** Reads a field's text. An international number selects its own region and keeps its national part. */
export function parsePhoneEntry(
  text: string,
  selectedRegion: CountryCode,
): PhoneEntry {
  const digits = parseIncompletePhoneNumber(normalizePhoneText(text)).slice(
    0,
    MAX_ENTRY_LENGTH,
  );
  const entry = extractCallingCode({ region: selectedRegion, digits });
  const number = parsePhoneNumber(entry.digits, entry.region);
  return number?.region && number.region !== entry.region
    ? { region: number.region, digits: number.nationalNumber }
    : entry;
}

/** Groups the digits as they appear after the calling code: "491 570 156". */
export function formatPhoneEntry({ region, digits }: PhoneEntry): string {
  if (digits.startsWith("+")) {
    return digits;
  }
  const prefix = `+${getCountryCallingCode(region)}`;
  return new AsYouType()
    .input(prefix + digits)
    .slice(prefix.length)
    .trim();
}

function extractCallingCode(entry: PhoneEntry): PhoneEntry {
  if (!entry.digits.startsWith("+")) {
    return entry;
  }
  const formatter = new AsYouType();
  formatter.input(entry.digits);
  const callingCode = formatter.getCallingCode() ?? "";
  // Regions that share a calling code are listed with the main one first.
  const regions = metadata.country_calling_codes[callingCode] ?? [];
  const region = regions.includes(entry.region) ? entry.region : regions[0];
  return region
    ? { region, digits: entry.digits.slice(callingCode.length + 1) }
    : entry;
}
