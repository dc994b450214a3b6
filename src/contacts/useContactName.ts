import { isolateLeftToRight } from "../i18n/direction";
import { formatPhoneNumber } from "../phone/phoneNumbers";
import { useContactStore } from "./contactStore";

export function useContactName(
  phone: string | null | undefined,
): string | undefined {
  return useContactStore((state) =>
    phone ? state.contactsByPhone.get(phone)?.name : undefined,
  );
}

/** The contact's name, or else the formatted number. */
export function usePhoneTitle(phone: string): string {
  return useContactName(phone) ?? isolateLeftToRight(formatPhoneNumber(phone));
}
