import { useContactStore } from "../contacts/contactStore";
import { getDisplayName } from "../friends/getDisplayName";
import { isolateLeftToRight } from "../i18n/direction";
import { i18n } from "../i18n/i18n";
import { formatPhoneNumber } from "../phone/phoneNumbers";
import type { Party } from "./call";

/** A number takes its name from the device's contacts. */
export function formatPartyName({ user, phoneLeg }: Party): string {
  if (phoneLeg) {
    const { contactsByPhone } = useContactStore.getState();
    return (
      contactsByPhone.get(phoneLeg.phone)?.name ??
      isolateLeftToRight(formatPhoneNumber(phoneLeg.phone))
    );
  }
  return user ? getDisplayName(user) : i18n.t("hiddenNumber", { ns: "calls" });
}

export function usePartyNames(parties: Party[]): string {
  // Renders again when the contacts change.
  useContactStore((state) => state.contactsByPhone);
  return parties
    .map(formatPartyName)
    .join(i18n.t("nameSeparator", { ns: "calls" }));
}
