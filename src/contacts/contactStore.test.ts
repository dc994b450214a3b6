import { MUM, startCreditSession } from "../credit/testing/creditFixtures";
import { searchContacts } from "./buildContacts";
import { loadContacts, startContacts, useContactStore } from "./contactStore";

function listContacts() {
  return [...useContactStore.getState().contactsByPhone.values()];
}

test("each distinct valid number becomes a contact, in order of name", async () => {
  await startCreditSession({
    addressBookEntries: [
      { name: "Zoe", phoneNumbers: ["(202) 555-0143", "+1 202 555 0143"] },
      { name: "Voicemail", phoneNumbers: ["121"] },
      { name: "Élodie", phoneNumbers: ["+44 20 7946 0018"] },
    ],
  });

  expect(listContacts()).toMatchObject([
    { name: "Élodie", phone: "+442079460018" },
    { name: "Zoe", phone: "+12025550143" },
  ]);
});

test("an entry without a name is named by its number", async () => {
  await startCreditSession({ addressBookEntries: [{ ...MUM, name: " " }] });

  expect(listContacts()).toMatchObject([{ name: "+61 491 570 157" }]);
});

test.each([
  ["duc", "Đức"],
  ["0491 570", "Mum"],
  ["٤٩١", "Mum"],
])("searching for %s finds %s", async (searchText, name) => {
  await startCreditSession({
    addressBookEntries: [MUM, { name: "Đức", phoneNumbers: ["2025550143"] }],
  });

  expect(searchContacts(listContacts(), searchText)).toMatchObject([{ name }]);
});

test("a revoked permission removes the contacts without reading them", async () => {
  const services = await startCreditSession({ addressBookEntries: [MUM] });
  services.addressBook.listEntries.mockClear();
  services.permissions.setStatus("contacts", "denied");

  await loadContacts(services);

  expect(listContacts()).toEqual([]);
  expect(services.addressBook.listEntries).not.toHaveBeenCalled();
});

test("a load that finishes after sign-out is discarded", async () => {
  const services = await startCreditSession({ addressBookEntries: [MUM] });
  const stopContacts = startContacts(services);
  const load = loadContacts(services);

  stopContacts();
  await load;

  expect(listContacts()).toEqual([]);
});
