import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { ApiError } from "../api/ApiError";
import { endSession } from "../auth/session";
import { ChannelsScreen } from "../channels/feed/ChannelsScreen";
import { serveConversations } from "../testing/chatFixtures";
import { createTestServices } from "../testing/createTestServices";
import { FakeConversation } from "../testing/FakeConversation";
import { fakeServer } from "../testing/fakeServer";
import { pressButton } from "../testing/interactions";
import { renderApp } from "../testing/renderApp";
import { startTestSession } from "../testing/startTestSession";

// A screen that a test can make throw.
jest.mock("../channels/feed/ChannelsScreen", () => ({
  ChannelsScreen: jest.fn(),
}));

function createConversation(displayName, messageFields = {}) {
  const conversation = new FakeConversation({ displayName });
  conversation.addMessage(messageFields);
  return conversation;
}

async function launchSignedIn(url = "/") {
  const services = createTestServices();
  await startTestSession(services);
  return renderApp({ services, url });
}

beforeEach(() => serveConversations([]));

describe("routing", () => {
  test.each(["/", "/conversations/new"])(
    "%s leads a signed-out user to Welcome",
    async (url) => {
      const { getPathname } = await renderApp({ url });

      await waitFor(() => expect(getPathname()).toBe("/welcome"));
    },
  );

  test("Welcome leads a signed-in user to Chats", async () => {
    await launchSignedIn("/welcome");

    expect(
      await screen.findByText("No chats yet – find friends"),
    ).toBeOnTheScreen();
  });

  test("an unknown link offers the way to Chats", async () => {
    await launchSignedIn("/unknown/link");

    await pressButton("Go to Chats");

    expect(
      await screen.findByText("No chats yet – find friends"),
    ).toBeOnTheScreen();
  });

  test("Retry recovers from a render error with the account's data intact", async () => {
    const consoleError = jest.spyOn(console, "error").mockImplementation();
    serveConversations([createConversation("Ana")]);
    ChannelsScreen.mockImplementation(() => {
      throw new Error("Render failure");
    });
    await launchSignedIn("/channels");
    await screen.findByText(/could not show this screen/);
    ChannelsScreen.mockReset();

    await pressButton("Retry");
    await act(async () => router.navigate("/"));

    expect(await screen.findByText("Ana")).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});

describe("Chats", () => {
  test("a row announces its name, unread count and preview", async () => {
    serveConversations([createConversation("Ana", { body: "Lunch\ntoday?" })]);

    await launchSignedIn();

    expect(
      await screen.findByRole("button", {
        name: /^Ana, 1 unread message, Lunch today\?/,
      }),
    ).toBeOnTheScreen();
  });

  test("Retry loads the list after a failure", async () => {
    fakeServer.onRequest(
      "get",
      "/sync",
      new ApiError("internal_error", "The database is unavailable"),
    );
    await launchSignedIn();
    const retryButton = await screen.findByRole("button", { name: "Retry" });
    serveConversations([createConversation("Ana")]);

    await fireEvent.press(retryButton);

    expect(await screen.findByText("Ana")).toBeOnTheScreen();
  });

  test("New opens a conversation with the chosen friend", async () => {
    const conversation = new FakeConversation({ displayName: "Ana" });
    serveConversations([conversation]);
    fakeServer.onRequest("get", "/friends", {
      items: [conversation.peer],
      nextCursor: null,
    });
    fakeServer.onRequest("post", "/conversations", conversation.getSnapshot());
    const { getPathname } = await launchSignedIn();

    await pressButton("New");
    await pressButton(/Ana/);

    await waitFor(() =>
      expect(getPathname()).toBe(`/conversations/${conversation.id}`),
    );
  });
});

describe("drafts", () => {
  async function writeDraft(text) {
    serveConversations([createConversation("Ana")]);
    const { services } = await launchSignedIn();
    await pressButton(/^Ana/);
    await fireEvent.changeText(await screen.findByLabelText("Message"), text);
    return services;
  }

  test("a draft is kept after leaving its conversation", async () => {
    await writeDraft("See you");

    await pressButton("Back");
    await pressButton(/^Ana,/);

    expect(await screen.findByLabelText("Message")).toHaveDisplayValue(
      "See you",
    );
  });

  test("a draft is discarded when the session ends", async () => {
    const services = await writeDraft("See you");

    await act(() => endSession(services));
    await act(() => startTestSession(services));
    await pressButton(/^Ana,/);

    expect(await screen.findByLabelText("Message")).toHaveDisplayValue("");
  });
});

test("the end of a session closes its dialog", async () => {
  const { services } = await launchSignedIn("/me");
  await pressButton("New PIN");

  await act(() => endSession(services));

  expect(
    await screen.findByRole("button", { name: "Send me a code" }),
  ).toBeOnTheScreen();
});
