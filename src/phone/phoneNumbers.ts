import {
  type CountryCode,
  parsePhoneNumberFromString,
} from "libphonenumber-js/max";

import { normalizeDigits } from "./normalizeDigits";

const FORMAT_CHARACTER_PATTERN = /\p{Cf}/gu;

export interface ParsedPhoneNumber {
  /** E.164. */
  phone: string;
  /** `undefined` for a non-geographic number, such as +800. */
  region: CountryCode | undefined;
  nationalNumber: string;
}

/** Converts digits and full-width punctuation to ASCII, and removes bidirectional marks. */
export function normalizePhoneText(text: string): string {
  return normalizeDigits(text)
    .normalize("NFKC")
    .replace(FORMAT_CHARACTER_PATTERN, "");
}

/** Parses a number as people type it, or returns null. National formats and exit codes need `region`. */
export function parsePhoneNumber(
  text: string,
  region?: CountryCode,
): ParsedPhoneNumber | null {
  const number = parsePhoneNumberFromString(normalizePhoneText(text), region);
  if (!number?.isValid()) {
    return null;
  }
  return {
    phone: number.number,
    region: number.country,
    nationalNumber: number.nationalNumber,
  };
}

/** Groups an E.164 number: "+61 491 570 156". Show it with `LtrText` or `isolateLeftToRight`. */
export function formatPhoneNumber(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
