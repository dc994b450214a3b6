import { screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { ApiError } from "../api/ApiError";
import { getSession } from "../auth/sessionStore";
import { ProfileSetupScreen } from "../onboarding/ProfileSetupScreen";
import { createTestServices } from "../testing/createTestServices";
import { fakeServer } from "../testing/fakeServer";
import { enterText, pressButton } from "../testing/interactions";
import { renderApp } from "../testing/renderApp";
import { renderScreen } from "../testing/renderScreen";
import {
  createCurrentUser,
  startTestSession,
} from "../testing/startTestSession";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

beforeEach(() => {
  fakeServer.onRequest("get", "/handles/suggestion", { handle: "layla" });
  fakeServer.onRequest("get", "/handles/availability", ({ query }) => ({
    isAvailable: query.handle !== "taken",
  }));
  fakeServer.onRequest("patch", "/me", ({ body }) => createCurrentUser(body));
});

describe("profile setup", () => {
  let services;

  beforeEach(async () => {
    services = createTestServices();
    await startTestSession(
      services,
      { isProfileComplete: false },
      "profile-setup",
    );
    await renderScreen(<ProfileSetupScreen />, { services });
  });

  test("starts in the name field", () => {
    expect(screen.getByLabelText("Name")).toHaveProp("autoFocus", true);
  });

  test("prefills the handle from the name", async () => {
    await enterText("Name", "ليلى");

    expect(await screen.findByDisplayValue("layla")).toBeOnTheScreen();
  });

  test("saves a suggested handle that had not loaded yet", async () => {
    await enterText("Name", "ليلى");
    await pressButton("Start chatting");

    await waitFor(() =>
      expect(getSession()).toMatchObject({
        user: { handle: "layla" },
        onboardingStep: null,
      }),
    );
  });

  test("keeps an edited handle when the name changes", async () => {
    await enterText("Handle", "Night_Owl");
    await enterText("Name", "Layla");
    await pressButton("Start chatting");

    await waitFor(() => expect(getSession().user.handle).toBe("night_owl"));
  });

  test("uploads and saves a chosen photo", async () => {
    services.mediaPicker.pickSquarePhoto.mockResolvedValue([
      { kind: "image", uri: "file:///photo" },
    ]);
    fakeServer.onRequest("post", "/media", { mediaKey: "key" });

    await pressButton("Add a photo");
    await pressButton("Choose a photo");

    await waitFor(() =>
      expect(fakeServer.getRequests("patch", "/me")).toMatchObject([
        { body: { avatarKey: "key" } },
      ]),
    );
  });

  test("asks for a name", async () => {
    await pressButton("Start chatting");

    expect(screen.getByText("Enter your name.")).toBeOnTheScreen();
  });

  test("names the length limit of a name", async () => {
    await enterText("Name", "a".repeat(41));

    expect(screen.getByText("Use 40 characters or fewer.")).toBeOnTheScreen();
  });

  test("reports a taken handle while typing", async () => {
    await enterText("Handle", "taken");

    expect(
      await screen.findByText("Someone already has this handle."),
    ).toBeOnTheScreen();
  });

  test("reports a handle that was taken just before saving", async () => {
    fakeServer.onRequest("patch", "/me", new ApiError("handle_taken", "taken"));
    await enterText("Name", "Layla");

    await pressButton("Start chatting");

    expect(
      await screen.findByText("Someone already has this handle."),
    ).toBeOnTheScreen();
  });

  test("keeps the name when saving fails offline", async () => {
    fakeServer.setReachable(false);
    await enterText("Name", "Layla");

    await pressButton("Start chatting");

    expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Layla");
  });
});

describe("Me", () => {
  beforeEach(async () => {
    const services = createTestServices();
    await startTestSession(services);
    await renderApp({ services, url: "/me" });
  });

  test("copies the PIN without its space", async () => {
    await pressButton("Copy");

    expect(setStringAsync).toHaveBeenCalledWith("K7MQ4XTD");
  });

  test("replaces the PIN after a confirmation", async () => {
    fakeServer.onRequest(
      "post",
      "/me/pin",
      createCurrentUser({ pin: "ABCD2345" }),
    );

    await pressButton("New PIN");
    await pressButton("Get new PIN");

    expect(await screen.findByText("ABCD 2345")).toBeOnTheScreen();
  });

  test("shows an edited name after saving", async () => {
    await pressButton("Edit profile");
    await enterText("Name", "Samuel");

    await pressButton("Save");

    expect(
      await screen.findByRole("heading", { name: "Samuel" }),
    ).toBeOnTheScreen();
  });

  test("discards an edit only after a confirmation", async () => {
    await pressButton("Edit profile");
    await enterText("Name", "Samuel");

    await pressButton("Back");
    await pressButton("Discard");

    expect(
      await screen.findByRole("heading", { name: "Sam Okafor" }),
    ).toBeOnTheScreen();
  });
});
