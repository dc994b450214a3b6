import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestServices } from "../../testing/createTestServices";
import { fakeServer } from "../../testing/fakeServer";
import { createUserProfile } from "../../testing/friendFixtures";
import { pressButton } from "../../testing/interactions";
import { renderScreen } from "../../testing/renderScreen";
import {
  createCurrentUser,
  startTestSession,
} from "../../testing/startTestSession";
import { NearbyScreen } from "./NearbyScreen";

const ITEMS = [
  { user: createUserProfile("Ana"), geohash: "gcpuv", distanceKm: 0 },
  { user: createUserProfile("Kenji"), geohash: "gcpvn", distanceKm: 6 },
  { user: createUserProfile("Omar"), geohash: "gcpvn", distanceKm: 6 },
];

let services;

beforeEach(() => {
  services = createTestServices();
  fakeServer.onRequest("get", "/nearby", { items: ITEMS });
  fakeServer.onRequest("patch", "/me", ({ body }) => createCurrentUser(body));
});

async function renderNearby({ nearbyVisible = true } = {}) {
  await startTestSession(services, { nearbyVisible });
  fakeServer.connectClient();
  await renderScreen(<NearbyScreen />, { services });
}

test("the position is not read before the user opts in", async () => {
  await renderNearby({ nearbyVisible: false });

  await screen.findByText("Meet people around you");

  expect(services.geolocation.getCoordinates).not.toHaveBeenCalled();
});

test("opting in sends only a geohash and lists rounded distances", async () => {
  services.permissions.setStatus("location", "undetermined");
  await renderNearby({ nearbyVisible: false });

  await pressButton("Turn on Nearby");

  expect(await screen.findByText("In your area")).toBeOnTheScreen();
  expect(screen.getAllByText("About 6 km")).toHaveLength(2);
  expect(fakeServer.getEvents("presence:location")).toEqual([
    { geohash: "gcpuv" },
  ]);
});

test("refusing the system prompt does not opt in", async () => {
  services.permissions.request = async () => "denied";
  await renderNearby({ nearbyVisible: false });

  await pressButton("Turn on Nearby");

  expect(await screen.findByText("Location access is off")).toBeOnTheScreen();
  expect(fakeServer.getRequests("patch", "/me")).toEqual([]);
});

test("results appear after the permission is granted in the settings", async () => {
  services.permissions.setStatus("location", "denied");
  await renderNearby();
  await pressButton("Open settings");

  services.permissions.setStatus("location", "granted");
  await act(() => services.appLifecycle.setForeground(false));
  await act(() => services.appLifecycle.setForeground(true));

  expect(services.permissions.openSettings).toHaveBeenCalled();
  expect(await screen.findByText("Ana")).toBeOnTheScreen();
});

test("the map has one marker for each cell", async () => {
  await renderNearby();
  await screen.findByText("Ana");

  const [{ markers }] = services.MapView.mock.lastCall;

  expect(markers.map((marker) => marker.id)).toEqual(["gcpuv", "gcpvn"]);
});

test("a build without maps shows the list alone", async () => {
  services.MapView = null;

  await renderNearby();

  expect(await screen.findByText("Ana")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Map of people nearby")).not.toBeOnTheScreen();
});

test("Retry searches once location services are on", async () => {
  services.geolocation.isEnabled.mockResolvedValueOnce(false);
  await renderNearby();
  await screen.findByText("Location services are off");

  await pressButton("Retry");

  expect(await screen.findByText("Ana")).toBeOnTheScreen();
});

test("a failure to find the position is explained", async () => {
  services.geolocation.getCoordinates.mockRejectedValue(new Error("timeout"));

  await renderNearby();

  expect(await screen.findByText("We couldn’t locate you")).toBeOnTheScreen();
});

test("an empty result says that nobody is nearby", async () => {
  fakeServer.onRequest("get", "/nearby", { items: [] });

  await renderNearby();

  expect(await screen.findByText("Nobody nearby yet")).toBeOnTheScreen();
});

test("opting out removes the results", async () => {
  await renderNearby();
  await screen.findByText("Ana");

  await fireEvent.press(screen.getByRole("switch"));

  expect(await screen.findByText("Turn on Nearby")).toBeOnTheScreen();
  expect(screen.queryByText("Ana")).not.toBeOnTheScreen();
});

test("a user who has revoked the permission can still opt out", async () => {
  services.permissions.setStatus("location", "denied");
  await renderNearby();
  await screen.findByText("Location access is off");

  await fireEvent.press(screen.getByRole("switch"));

  await waitFor(() =>
    expect(fakeServer.getRequests("patch", "/me")).toMatchObject([
      { body: { nearbyVisible: false } },
    ]),
  );
});
