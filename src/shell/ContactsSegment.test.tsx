import { screen } from "@testing-library/react-native";

import { loadContacts } from "../contacts/contactStore";
import {
  MOBILE_PHONE,
  MUM,
  startCreditSession,
} from "../credit/testing/creditFixtures";
import { fakeServer } from "../testing/fakeServer";
import { enterText, pressButton } from "../testing/interactions";
import { renderScreen } from "../testing/renderScreen";
import { setFontScale } from "../testing/setFontScale";
import { ContactsSegment } from "./ContactsSegment";

const ZOE = { name: "Zoe", phoneNumbers: ["202 555 0143"] };

async function renderContacts(permissionStatus = "granted") {
  const services = await startCreditSession({ addressBookEntries: [MUM, ZOE] });
  fakeServer.onRequest("post", "/contacts/matches", {
    items: [{ index: 1, user: { id: "zoe", avatarUrl: null } }],
  });
  services.permissions.setStatus("contacts", permissionStatus);
  await loadContacts(services);
  return renderScreen(<ContactsSegment />, { services });
}

test("a Linnet user's row offers the free call instead of the paid one", async () => {
  await renderContacts();

  expect(await screen.findByLabelText("Free call: Zoe")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Call their phone: Zoe")).toBeNull();
});

test("with large text, a contact's actions are only in its sheet", async () => {
  setFontScale(2);
  await renderContacts();
  await screen.findByText("On Linnet · free");
  expect(screen.queryByLabelText("Free call: Zoe")).toBeNull();

  await pressButton(/^Zoe/);

  expect(await screen.findByText("Video call")).toBeOnTheScreen();
});

test("only numbers are sent to the server", async () => {
  await renderContacts();
  await screen.findByText("On Linnet · free");

  const [request] = fakeServer.getRequests("post", "/contacts/matches");

  expect(request.body).toEqual({ phones: [MOBILE_PHONE, "+12025550143"] });
});

test("calling a contact's phone opens the Keypad instead of dialing", async () => {
  const { getPathname } = await renderContacts();

  await pressButton("Call their phone: Mum");

  expect(getPathname()).toBe("/calls");
  expect(fakeServer.getEvents("call:invite")).toEqual([]);
});

test("an empty address book leads to the Keypad", async () => {
  const services = await startCreditSession({ addressBookEntries: [] });
  services.permissions.setStatus("contacts", "granted");
  await loadContacts(services);
  const { getPathname } = await renderScreen(<ContactsSegment />, { services });

  await pressButton("Enter a number");

  expect(getPathname()).toBe("/calls");
});

test("a search without a match says so", async () => {
  await renderContacts();

  await enterText("Search contacts", "Dad");

  expect(screen.getByText("No results")).toBeOnTheScreen();
});

test("contacts appear after the user allows access", async () => {
  await renderContacts("undetermined");

  await pressButton("Show my contacts");

  expect(await screen.findByText("Mum")).toBeOnTheScreen();
});

test("denied access leads to the system settings", async () => {
  const { services } = await renderContacts("denied");

  await pressButton("Open settings");

  expect(services.permissions.openSettings).toHaveBeenCalled();
});
