import { Contact } from "expo-contacts";

import { nativeAddressBook } from "./nativeAddressBook";

jest.mock("expo-contacts", () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: { FULL_NAME: "fullName", PHONES: "phones" },
}));

test("a contact may lack a name, and a phone field may lack a number", async () => {
  Contact.getAllDetails.mockResolvedValue([
    { fullName: null, phones: [{ label: "home" }, { number: "0491 570 156" }] },
  ]);

  expect(await nativeAddressBook.listEntries()).toEqual([
    { name: "", phoneNumbers: ["0491 570 156"] },
  ]);
});
