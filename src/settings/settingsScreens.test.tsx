import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { getSession, useSessionStore } from "../auth/sessionStore";
import { setLanguage } from "../i18n/languageStore";
import { createTestServices } from "../testing/createTestServices";
import { fakeServer } from "../testing/fakeServer";
import { pressButton } from "../testing/interactions";
import { renderScreen } from "../testing/renderScreen";
import {
  createCurrentUser,
  startTestSession,
} from "../testing/startTestSession";
import { DeleteAccountScreen } from "./DeleteAccountScreen";
import { DevicesScreen } from "./devices/DevicesScreen";
import { BlockedUsersScreen } from "./privacy/BlockedUsersScreen";
import { SettingsScreen } from "./SettingsScreen";

const CURRENT_DEVICE = {
  id: "current",
  deviceName: "iPhone 17",
  systemName: null,
  lastActiveAt: "2026-01-01T00:00:00Z",
  isCurrent: true,
};
const OTHER_DEVICE = {
  ...CURRENT_DEVICE,
  id: "other",
  deviceName: "Pixel 9",
  isCurrent: false,
};

async function renderSignedIn(element) {
  const services = createTestServices();
  await startTestSession(services, {
    findableByPhone: true,
    nearbyVisible: true,
  });
  await renderScreen(element, { services });
}

async function confirmAccountDeletion() {
  await pressButton("Delete my account");
  await pressButton("Delete permanently");
}

test.each([
  [/Find me by my number/, "findableByPhone"],
  [/Visible in Nearby/, "nearbyVisible"],
])("the switch %s saves %s", async (name, fieldName) => {
  fakeServer.onRequest("patch", "/me", ({ body }) =>
    createCurrentUser({ ...getSession().user, ...body }),
  );
  await renderSignedIn(<SettingsScreen />);

  await fireEvent.press(screen.getByRole("switch", { name }));

  await waitFor(() => expect(getSession().user[fieldName]).toBe(false));
});

test("a privacy switch returns to its saved value when the change fails", async () => {
  fakeServer.setReachable(false);
  await renderSignedIn(<SettingsScreen />);

  await fireEvent.press(
    screen.getByRole("switch", { name: /Find me by my number/ }),
  );

  await screen.findByText(/^Offline\./);
  expect(
    await screen.findByRole("switch", {
      name: /Find me by my number/,
      checked: true,
    }),
  ).toBeOnTheScreen();
});

test("a device that is signed out leaves the list", async () => {
  let items = [CURRENT_DEVICE, OTHER_DEVICE];
  fakeServer.onRequest("get", "/auth/sessions", () => ({ items }));
  fakeServer.onRequest("delete", "/auth/sessions/{id}", ({ path }) => {
    items = items.filter(({ id }) => id !== path.id);
  });
  await renderSignedIn(<DevicesScreen />);

  await pressButton("Sign out Pixel 9");
  await pressButton("Sign out");

  expect(
    await screen.findByText(/not signed in anywhere else/),
  ).toBeOnTheScreen();
});

test("an unblocked user leaves the list", async () => {
  const items = [{ id: "user-2", displayName: "Ana", handle: "ana" }];
  fakeServer.onRequest("get", "/blocks", () => ({ items, nextCursor: null }));
  fakeServer.onRequest("delete", "/blocks/user-2", () => items.pop());
  await renderSignedIn(<BlockedUsersScreen />);

  await pressButton("Unblock Ana");

  expect(await screen.findByText("No one is blocked")).toBeOnTheScreen();
});

test("account deletion names the credit that would be lost", async () => {
  fakeServer.onRequest("get", "/credit", { balanceCents: 843 });

  await renderSignedIn(<DeleteAccountScreen />);

  expect(await screen.findByText(/\$8\.43/)).toBeOnTheScreen();
});

test("deleting the account ends the session", async () => {
  fakeServer.onRequest("delete", "/me");
  await renderSignedIn(<DeleteAccountScreen />);

  await confirmAccountDeletion();

  await screen.findByText("Your account has been deleted.");
  expect(useSessionStore.getState().session).toBeNull();
});

test("a deletion that fails keeps the session", async () => {
  fakeServer.setReachable(false);
  await renderSignedIn(<DeleteAccountScreen />);

  await confirmAccountDeletion();

  await screen.findByText(/^Offline\./);
  expect(useSessionStore.getState().session).not.toBeNull();
});

test("the Persian interface keeps a phone number left-to-right", async () => {
  setLanguage("fa");
  const services = createTestServices();
  await startTestSession(services, { phone: "+982123456789" });

  await renderScreen(<SettingsScreen />, { services });

  expect(screen.getByText("\u2066+98 21 2345 6789\u2069")).toBeOnTheScreen();
});
