import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestServices } from "../../testing/createTestServices";
import { fakeServer } from "../../testing/fakeServer";
import {
  createUserProfile,
  serveUserProfiles,
} from "../../testing/friendFixtures";
import { enterText, pressButton } from "../../testing/interactions";
import { renderScreen } from "../../testing/renderScreen";
import { startTestSession } from "../../testing/startTestSession";
import { FindByPinScreen } from "./FindByPinScreen";

const PIN = "ANA23456";

async function renderFindByPin({
  initialPin = "",
  relationship = "none",
  cameraPermission = "undetermined",
} = {}) {
  const profile = createUserProfile("Ana", relationship);
  serveUserProfiles([profile]);
  fakeServer.onRequest("get", `/users/by-pin/${PIN}`, profile);
  const services = createTestServices();
  services.permissions.setStatus("camera", cameraPermission);
  await startTestSession(services);
  return renderScreen(<FindByPinScreen initialPin={initialPin} />, {
    services,
  });
}

function enterPin(text) {
  return enterText("Friend’s PIN", text);
}

function openScanner() {
  return fireEvent.press(screen.getByRole("tab", { name: "Scan QR code" }));
}

async function scanCode({ QrScanner }, text) {
  await openScanner();
  await waitFor(() => expect(QrScanner).toHaveBeenCalled());
  await act(() => QrScanner.mock.lastCall[0].onScan(text));
}

test("the owner of a typed PIN can be added as a friend", async () => {
  await renderFindByPin();

  await enterPin("ana2-3456");
  await pressButton("Add friend");

  expect(await screen.findByText("Request sent")).toBeOnTheScreen();
});

test("accepting the owner's request confirms the friendship", async () => {
  await renderFindByPin({ initialPin: PIN, relationship: "request_received" });

  await pressButton("Accept");

  expect(await screen.findByText("You’re friends")).toBeOnTheScreen();
});

test("a PIN from a link is looked up at once", async () => {
  await renderFindByPin({ initialPin: PIN });

  expect(await screen.findByText("Ana")).toBeOnTheScreen();
});

test("editing the PIN removes the previous result", async () => {
  await renderFindByPin({ initialPin: PIN });
  await screen.findByText("Ana");

  await enterPin("ANA2 345");

  expect(screen.queryByText("Ana")).not.toBeOnTheScreen();
});

test("an unknown PIN is reported and stays in the field", async () => {
  await renderFindByPin();

  await enterPin("ZZZZ9999");

  expect(await screen.findByText(/^No one has this PIN/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("ZZZZ 9999")).toBeOnTheScreen();
});

test("an ambiguous character is explained without a request", async () => {
  await renderFindByPin();

  await enterPin("ANA2345O");

  expect(
    screen.getByText("A PIN never contains 0, O, 1 or I."),
  ).toBeOnTheScreen();
  expect(fakeServer.getRequests("get", "/users/by-pin/{pin}")).toEqual([]);
});

test("the user's own PIN offers no friend request", async () => {
  await renderFindByPin({ initialPin: PIN, relationship: "self" });

  expect(await screen.findByText(/^This is your own PIN/)).toBeOnTheScreen();
  expect(screen.queryByText("Add friend")).not.toBeOnTheScreen();
});

test("Retry repeats a lookup that failed offline", async () => {
  fakeServer.setReachable(false);
  await renderFindByPin({ initialPin: PIN });
  await screen.findByRole("button", { name: "Retry" });
  fakeServer.setReachable(true);

  await pressButton("Retry");

  expect(await screen.findByText("Ana")).toBeOnTheScreen();
});

test.each([
  [`linnet://find-by-pin?pin=${PIN}`, "Ana"],
  ["linnet://find-by-pin?pin=ZZZZ9999", /^No one has this PIN/],
  [
    `https://example.com/find-by-pin?pin=${PIN}`,
    "That isn’t a Linnet QR code.",
  ],
])("scanning %s shows %s", async (text, expectedText) => {
  const { services } = await renderFindByPin();

  await scanCode(services, text);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("scanning a channel's code opens the channel", async () => {
  const { services, getPathname } = await renderFindByPin();

  await scanCode(services, `${services.serverUrl}/c/my_news`);

  await waitFor(() => expect(getPathname()).toBe("/c/my_news"));
});

test("a denied camera permission offers the settings", async () => {
  const { services } = await renderFindByPin({ cameraPermission: "denied" });

  await openScanner();
  await pressButton("Open settings");

  expect(services.permissions.openSettings).toHaveBeenCalled();
  expect(services.QrScanner).not.toHaveBeenCalled();
});
