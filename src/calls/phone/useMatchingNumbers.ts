import { useCurrentUser } from "../../auth/sessionStore";
import { useContacts } from "../../contacts/useContacts";
import { matchesSearch } from "../../i18n/search";
import { getHomeRegion } from "../../phone/getHomeRegion";
import { parsePhoneNumber } from "../../phone/phoneNumbers";

/** Each match costs a rate request. */
const MAX_MATCH_COUNT = 5;

/** Returns the number that `searchText` is, or else the contacts that it names. */
export function useMatchingNumbers(
  searchText: string,
): { phone: string; name?: string }[] {
  const { contacts } = useContacts();
  const homeRegion = getHomeRegion(useCurrentUser().phone);

  const number = parsePhoneNumber(searchText, homeRegion);
  if (number)
    return [contacts.find(({ phone }) => phone === number.phone) ?? number];
  if (!searchText.trim()) return [];
  return contacts
    .filter(({ name }) => matchesSearch(name, searchText))
    .slice(0, MAX_MATCH_COUNT);
}
