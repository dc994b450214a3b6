import { useContactStore } from "../contacts/contactStore";
import { getDisplayName } from "../friends/getDisplayName";
import { isolateLeftToRight } from "../i18n/direction";
import { i18n } from "../i18n/i18n";
import { formatPhoneNumber } from "../phone/phoneNumbers";
import type { Party } from "./call";

export function formatPartyName({ user, phoneLeg }: Party): string {
  if (phoneLeg) return isolateLeftToRight(formatPhoneNumber(phoneLeg.phone));
  return user ? getDisplayName(user) : i18n.t("hiddenNumber", { ns: "calls" });
}

/** Joins the names of `parties`. A number takes its name from the device's contacts. */
export function usePartyNames(parties: Party[]): string {
  const contactsByPhone = useContactStore((state) => state.contactsByPhone);
  return parties
    .map((party) => {
      const contact =
        party.phoneLeg && contactsByPhone.get(party.phoneLeg.phone);
      return contact?.name ?? formatPartyName(party);
    })
    .join(i18n.t("nameSeparator", { ns: "calls" }));
}
