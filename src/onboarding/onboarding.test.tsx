import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from "@testing-library/react-native";
import { router } from "expo-router";

import { ApiError } from "../api/ApiError";
import { setLanguage } from "../i18n/languageStore";
import { createTestServices } from "../testing/createTestServices";
import { fakeServer } from "../testing/fakeServer";
import { enterText, pressButton } from "../testing/interactions";
import { renderApp } from "../testing/renderApp";
import {
  createCurrentUser,
  startTestSession,
} from "../testing/startTestSession";
import { resetSignInState } from "./signInStore";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  reloadAppAsync: jest.fn(),
}));

const EMPTY_CHATS_TEXT = "No chats yet – find friends";
const LOCKOUT_ERROR = new ApiError("sign_in_locked", "locked", {
  status: 429,
  retryAfterSeconds: 600,
});

async function submitPhone(text = "+61 491 570 156") {
  await renderApp();
  await enterText("Phone number", text);
  await pressButton("Send me a code");
}

async function submitCode(code = "045612") {
  await submitPhone();
  await enterText("6-digit code", code);
}

async function launchAtStep(onboardingStep, url = "/") {
  const services = createTestServices();
  await startTestSession(
    services,
    { isProfileComplete: !onboardingStep },
    onboardingStep,
  );
  await renderApp({ services, url });
}

function advanceClock(durationSeconds) {
  jest.spyOn(Date, "now").mockReturnValue(Date.now() + durationSeconds * 1000);
}

beforeEach(() => {
  resetSignInState();
  fakeServer.onRequest("post", "/auth/code", { resendAfterSeconds: 60 });
  fakeServer.onRequest("post", "/auth/verify", {
    token: "token",
    user: createCurrentUser({ isProfileComplete: false }),
  });
  fakeServer.onRequest("get", "/handles/suggestion", { handle: "ana" });
  fakeServer.onRequest("patch", "/me", ({ body }) => createCurrentUser(body));
  fakeServer.onRequest("get", "/sync", {
    accountRevision: 0,
    items: [],
    nextCursor: null,
  });
});

afterEach(() => jest.spyOn(Date, "now").mockRestore());

describe("the flow", () => {
  test("a new user sets a name and lands on the empty Chats list", async () => {
    await submitCode();
    await pressButton("Continue");
    await enterText("Name", "Ana");
    await pressButton("Start chatting");

    expect(await screen.findByText(EMPTY_CHATS_TEXT)).toBeOnTheScreen();
  });

  test("a returning user skips profile setup", async () => {
    fakeServer.onRequest("post", "/auth/verify", {
      token: "token",
      user: createCurrentUser(),
    });

    await submitCode();
    await pressButton("Continue");

    expect(await screen.findByText(EMPTY_CHATS_TEXT)).toBeOnTheScreen();
  });

  test.each([
    ["language", "Choose your language"],
    ["profile-setup", "Set up your profile"],
  ])("a reload resumes at the %s step", async (onboardingStep, title) => {
    await launchAtStep(onboardingStep);

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  test("the language step lists the current language first", async () => {
    setLanguage("ja");
    await launchAtStep("language");

    const [firstOption] = await screen.findAllByRole("radio");

    expect(firstOption).toHaveTextContent(/^日本語/);
  });

  test("the selected language is applied and sent to the server", async () => {
    await launchAtStep("language");

    await fireEvent.press(
      await screen.findByRole("radio", { name: /العربية/ }),
    );

    expect(await screen.findByText("اختر لغتك")).toBeOnTheScreen();
    await waitFor(() =>
      expect(fakeServer.getRequests("patch", "/me")).toMatchObject([
        { body: { language: "ar" } },
      ]),
    );
  });

  test("signing out returns to Welcome without the previous number", async () => {
    fakeServer.onRequest("post", "/auth/verify", {
      token: "token",
      user: createCurrentUser(),
    });
    await submitCode();
    await pressButton("Continue");
    await screen.findByText(EMPTY_CHATS_TEXT);
    await act(() => router.push("/settings"));

    await pressButton("Sign out");
    await fireEvent.press(
      within(await screen.findByLabelText("Sign out?")).getByRole("button", {
        name: "Sign out",
      }),
    );

    expect(await screen.findByLabelText("Phone number")).toHaveDisplayValue("");
  });
});

describe("Welcome", () => {
  test("requests a code for a national number in the selected country", async () => {
    await renderApp();
    await pressButton(/Country or region/);
    await fireEvent.changeText(
      await screen.findByPlaceholderText("Search by name or code"),
      "austral",
    );
    await pressButton("Australia +61");
    await enterText("Phone number", "0491570156");

    await pressButton("Send me a code");

    expect(await screen.findByText(/\+61 491 570 156/)).toBeOnTheScreen();
    expect(fakeServer.getRequests("post", "/auth/code")).toMatchObject([
      { body: { phone: "+61491570156" } },
    ]);
  });

  test("refuses an invalid number without a request", async () => {
    await submitPhone("555");

    expect(await screen.findByText(/doesn’t look right/)).toBeOnTheScreen();
    expect(fakeServer.getRequests("post", "/auth/code")).toEqual([]);
  });

  test("shows Offline and keeps the number when the server is unreachable", async () => {
    fakeServer.setReachable(false);

    await submitPhone();

    expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Phone number")).toHaveDisplayValue(
      "491 570 156",
    );
  });

  test("continues to code entry when a code was sent moments ago", async () => {
    fakeServer.onRequest(
      "post",
      "/auth/code",
      new ApiError("code_already_sent", "sent", {
        status: 429,
        retryAfterSeconds: 42,
      }),
    );
    advanceClock(0);

    await submitPhone();

    expect(
      await screen.findByText("You can ask for a new code in 0:42"),
    ).toBeOnTheScreen();
  });

  test("a lockout applies only to its own number", async () => {
    fakeServer.onRequest("post", "/auth/code", LOCKOUT_ERROR);
    await submitPhone();
    await screen.findByText("Too many wrong codes");

    await enterText("Phone number", "491 570 157");

    expect(
      screen.getByRole("button", { name: "Send me a code" }),
    ).toBeEnabled();
  });
});

describe("code entry", () => {
  test("accepts Arabic-Indic digits", async () => {
    await submitCode("٠٤٥٦١٢");

    await screen.findByText("Choose your language");
    expect(fakeServer.getRequests("post", "/auth/verify")).toMatchObject([
      { body: { code: "045612" } },
    ]);
  });

  test("a wrong code shows Code incorrect and empties the cells", async () => {
    fakeServer.onRequest(
      "post",
      "/auth/verify",
      new ApiError("code_incorrect", "mismatch"),
    );

    await submitCode();

    expect(await screen.findByText("Code incorrect")).toBeOnTheScreen();
    expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("");
  });

  test("a lockout replaces the cells with a 10-minute countdown", async () => {
    fakeServer.onRequest("post", "/auth/verify", LOCKOUT_ERROR);
    advanceClock(0);

    await submitCode();

    expect(await screen.findByText("Try again in 10:00")).toBeOnTheScreen();
    expect(screen.queryByLabelText("6-digit code")).toBeNull();
  });

  test("the cells return when the lockout ends", async () => {
    fakeServer.onRequest("post", "/auth/verify", LOCKOUT_ERROR);
    await submitCode();
    await screen.findByText("Too many wrong codes");

    advanceClock(600);

    expect(await screen.findByLabelText("6-digit code")).toBeOnTheScreen();
  });

  test("a new code can be requested after 60 seconds", async () => {
    await submitCode("");
    advanceClock(60);

    await pressButton("Send a new code");

    expect(
      await screen.findByText("You can ask for a new code in 1:00"),
    ).toBeOnTheScreen();
    expect(fakeServer.getRequests("post", "/auth/code")).toHaveLength(2);
  });

  test("a code entered offline is kept for Retry", async () => {
    await submitCode("");
    await act(() => fakeServer.setReachable(false));
    await enterText("6-digit code", "045612");
    await screen.findByText(/^Offline/);
    await act(() => fakeServer.setReachable(true));

    await pressButton("Retry");

    expect(await screen.findByText("Choose your language")).toBeOnTheScreen();
  });
});
