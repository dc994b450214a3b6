import type { CountryCode } from "libphonenumber-js/max";

import { getLanguage } from "../i18n/languageStore";
import { normalizeSearchText } from "../i18n/search";
import {
  formatPhoneNumber,
  normalizePhoneText,
  parsePhoneNumber,
} from "../phone/phoneNumbers";
import type { AddressBookEntry } from "../services/AddressBook";

const ENTRIES_PER_BATCH = 50;
const PHONE_QUERY_PATTERN = /^[\d\s()+-]+$/;

/** One valid number of an address book entry. */
export interface Contact {
  name: string;
  /** E.164. */
  phone: string;
  normalizedName: string;
}

/** Returns one contact for each distinct valid number, ordered by name. */
export async function buildContacts(
  entries: AddressBookEntry[],
  region: CountryCode,
): Promise<Contact[]> {
  const contactsByPhone = new Map<string, Contact>();
  for (const [index, entry] of entries.entries()) {
    for (const text of entry.phoneNumbers) {
      const phone = parsePhoneNumber(text, region)?.phone;
      if (phone && !contactsByPhone.has(phone)) {
        const name = entry.name.trim() || formatPhoneNumber(phone);
        const normalizedName = normalizeSearchText(name);
        contactsByPhone.set(phone, { name, phone, normalizedName });
      }
    }
    // Parsing thousands of numbers without yielding would block touch handling.
    if ((index + 1) % ENTRIES_PER_BATCH === 0) {
      await new Promise((resolve) => setTimeout(resolve));
    }
  }
  const collator = new Intl.Collator(getLanguage());
  return [...contactsByPhone.values()].sort((first, second) =>
    collator.compare(first.name, second.name),
  );
}

/** Matches part of a name, or part of a number with or without its leading zeros. */
export function searchContacts<Item extends Omit<Contact, "name">>(
  contacts: Item[],
  searchText: string,
): Item[] {
  const nameQuery = normalizeSearchText(searchText).trim();
  const phoneText = normalizePhoneText(searchText);
  const digits = PHONE_QUERY_PATTERN.test(phoneText)
    ? phoneText.replace(/\D/g, "").replace(/^0+/, "")
    : "";
  return contacts.filter(
    ({ normalizedName, phone }) =>
      normalizedName.includes(nameQuery) ||
      (digits !== "" && phone.includes(digits)),
  );
}
