import { AsYouType, type CountryCode } from "libphonenumber-js/max";

import { MAX_ENTRY_LENGTH, parsePhoneEntry } from "../phone/phoneEntry";
import {
  formatPhoneNumber,
  normalizePhoneText,
  parsePhoneNumber,
} from "../phone/phoneNumbers";

/** The last digit of a pasted number, and what follows it: " ext. 12" or ";12". */
const EXTENSION_PATTERN = /(\d)\s*[\p{L},;].*/u;
const SERVICE_KEY_PATTERN = /[*#]/;
const SHORT_NUMBER_PATTERN = /^\d{2,4}$/;
/** 3GPP TS 22.101 lists these for phones in any country. */
const UNIVERSAL_EMERGENCY_PATTERN = /^(000|110|112|118|119|911|999)$/;

/** The keys that were pressed, and the region in which they are interpreted. */
export interface DialEntry {
  dialString: string;
  region: CountryCode;
}

/** Keeps the characters of a phone's keys. A plus sign counts only at the start. */
export function parseDialString(text: string): string {
  return normalizePhoneText(text)
    .replace(EXTENSION_PATTERN, "$1")
    .replace(/[^\d+*#]/g, "")
    .replace(/(?!^)\+/g, "")
    .slice(0, MAX_ENTRY_LENGTH);
}

/** Returns the E.164 number, once the entry is complete and valid. */
export function resolvePhone({ dialString, region }: DialEntry) {
  return SERVICE_KEY_PATTERN.test(dialString)
    ? undefined
    : parsePhoneNumber(dialString, region)?.phone;
}

/** Only the server knows each country's emergency numbers, so offline any short number may be one. */
export function isEmergencyNumber(
  { dialString }: DialEntry,
  isOffline: boolean,
): boolean {
  return (isOffline ? SHORT_NUMBER_PATTERN : UNIVERSAL_EMERGENCY_PATTERN).test(
    dialString,
  );
}

/** The destination as far as the keys determine it. */
export function resolveRegion({ dialString, region }: DialEntry): CountryCode {
  return parsePhoneEntry(dialString, region).region;
}

/** A complete number appears in international form, so the user sees what will be dialed. */
export function formatDialEntry(entry: DialEntry): string {
  const phone = resolvePhone(entry);
  if (phone) {
    return formatPhoneNumber(phone);
  }
  return SERVICE_KEY_PATTERN.test(entry.dialString)
    ? entry.dialString
    : new AsYouType(entry.region).input(entry.dialString);
}

/** Reads the edited text of the number field. Deleting only a bracket or space deletes the last key. */
export function parseEditedText(entry: DialEntry, editedText: string): string {
  const displayedText = formatDialEntry(entry);
  const dialString = parseDialString(editedText);
  const isSeparatorDeleted =
    editedText.length < displayedText.length &&
    dialString === parseDialString(displayedText) &&
    displayedText.startsWith(editedText);
  return isSeparatorDeleted ? dialString.slice(0, -1) : dialString;
}
