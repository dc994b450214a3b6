import { Contact, ContactField } from "expo-contacts";

import type { AddressBook } from "../AddressBook";

export const nativeAddressBook: AddressBook = {
  async listEntries() {
    const contacts = await Contact.getAllDetails([
      ContactField.FULL_NAME,
      ContactField.PHONES,
    ]);
    return contacts.map(({ fullName, phones }) => ({
      name: fullName ?? "",
      phoneNumbers: phones.flatMap((phone) => phone.number ?? []),
    }));
  },
};
