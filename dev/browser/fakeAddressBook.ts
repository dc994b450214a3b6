import type { AddressBook } from "../../src/services/AddressBook";
import { useDevSettingsStore } from "../devSettingsStore";

/** A browser has no contacts. The first four are demo users; every number is fictional. */
const DEMO_ENTRIES = [
  { name: "Ana Ribeiro", phoneNumbers: ["+1 202 555 0101"] },
  { name: "Dewi", phoneNumbers: ["+61 491 570 156"] },
  { name: "Noor Rahman", phoneNumbers: ["+1 202 555 0111"] },
  { name: "Robin Hale", phoneNumbers: ["+1 202 555 0199"] },
  { name: "Dentist", phoneNumbers: ["+1 (202) 555-0143"] },
  { name: "Grandad", phoneNumbers: ["+61 2 5550 4321"] },
  { name: "Mum", phoneNumbers: ["+61 491 570 157"] },
  { name: "Pete (plumber)", phoneNumbers: ["+61 491 570 158"] },
  { name: "خالتي سلمى", phoneNumbers: ["+44 20 7946 0018"] },
];

export const fakeAddressBook: AddressBook = {
  async listEntries() {
    const { addressBook } = useDevSettingsStore.getState();
    if (addressBook === "busy") {
      // Never settles, so the app stays in its loading state.
      return new Promise(() => undefined);
    }
    if (addressBook === "unreadable") {
      throw new Error("listEntries failed because addressBook=unreadable");
    }
    return addressBook === "demo" ? DEMO_ENTRIES : [];
  },
};
