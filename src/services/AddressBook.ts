export interface AddressBookEntry {
  name: string;
  /** As the user saved them, in any format. */
  phoneNumbers: string[];
}

export interface AddressBook {
  /** Requires the contacts permission. */
  listEntries(): Promise<AddressBookEntry[]>;
}
