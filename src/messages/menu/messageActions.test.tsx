import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";

import { ApiError } from "../../api/ApiError";
import { pressAndroidBack } from "../../testing/androidBack";
import { serveConversations } from "../../testing/chatFixtures";
import { FakeConversation } from "../../testing/FakeConversation";
import { fakeServer } from "../../testing/fakeServer";
import { serveUserProfiles } from "../../testing/friendFixtures";
import { enterText, pressButton } from "../../testing/interactions";
import {
  createFriendConversation,
  expectSentMessage,
  renderConversation,
} from "../../testing/renderConversation";
import { createCurrentUser } from "../../testing/startTestSession";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

const OUTGOING_FIELDS = { senderId: createCurrentUser().id };

async function selectAction(name) {
  await fireEvent(screen.getByText("Door 4411"), "longPress");
  await pressButton(name);
}

describe("replies", () => {
  test("a reply names the original message", async () => {
    const conversation = createFriendConversation();
    await renderConversation(conversation);

    await selectAction("Reply");
    await enterText("Message", "Thanks");
    await pressButton("Send");

    await expectSentMessage({
      body: "Thanks",
      replyTo: conversation.messages[0].id,
    });
    expect(screen.queryByLabelText("Cancel reply")).toBeNull();
  });

  test.each([
    [63, 0],
    [64, 1],
  ])(
    "a swipe of %d points starts %d replies",
    async (distance, expectedCount) => {
      await renderConversation(createFriendConversation());
      const event = { translationX: -distance };

      await act(async () =>
        fireGestureHandler(getByGestureTestId("reply-swipe"), [
          event,
          event,
          event,
        ]),
      );

      await waitFor(() =>
        expect(screen.queryAllByLabelText("Cancel reply")).toHaveLength(
          expectedCount,
        ),
      );
    },
  );

  test.each([
    ["reply", "Cancel reply"],
    ["longpress", "Forward"],
  ])(
    "the screen reader action %s shows %s",
    async (actionName, expectedButton) => {
      await renderConversation(createFriendConversation());

      await fireEvent(
        screen.getByLabelText("Door 4411").parent,
        "accessibilityAction",
        {
          nativeEvent: { actionName },
        },
      );

      expect(
        await screen.findByRole("button", { name: expectedButton }),
      ).toBeOnTheScreen();
    },
  );

  test("a message deleted for everyone disappears from a pending reply", async () => {
    const conversation = createFriendConversation();
    await renderConversation(conversation);
    await selectAction("Reply");

    await act(async () =>
      fakeServer.publishEvent(
        "message:updated",
        conversation.deleteMessage(1, "all"),
      ),
    );

    await waitFor(() => expect(screen.queryAllByText("Door 4411")).toEqual([]));
  });
});

describe("the message menu", () => {
  test("Copy copies the body", async () => {
    await renderConversation(createFriendConversation());

    await selectAction("Copy");

    expect(setStringAsync).toHaveBeenCalledWith("Door 4411");
  });

  test("Edit changes the body and then restores the draft", async () => {
    await renderConversation(createFriendConversation(OUTGOING_FIELDS));
    await enterText("Message", "A draft");

    await selectAction("Edit");
    await enterText("Message", "Door 4412");
    await pressButton("Save");

    expect(await screen.findByText("Door 4412")).toBeOnTheScreen();
    expect(screen.getByLabelText("Message")).toHaveDisplayValue("A draft");
  });

  test("a refused edit keeps the edited text", async () => {
    await renderConversation(createFriendConversation(OUTGOING_FIELDS));
    fakeServer.onRequest(
      "patch",
      "/messages/{id}",
      new ApiError("edit_window_expired", "The message is too old"),
    );

    await selectAction("Edit");
    await enterText("Message", "Door 4412");
    await pressButton("Save");

    expect(await screen.findByDisplayValue("Door 4412")).toBeOnTheScreen();
  });

  test.each([
    ["Delete for everyone", "This message was deleted"],
    ["Delete for me", /No messages yet/],
  ])("%s leaves %s", async (action, expectedText) => {
    await renderConversation(createFriendConversation(OUTGOING_FIELDS));

    await selectAction("Delete");
    await pressButton(action);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("pressing one's own reaction removes it", async () => {
    await renderConversation(createFriendConversation());
    await selectAction("👍");

    await pressButton("Reaction 👍, 1");

    await waitFor(() => expect(screen.queryByText("👍")).toBeNull());
  });

  test("the emoji picker finds a reaction by name", async () => {
    const conversation = createFriendConversation();
    await renderConversation(conversation);

    await selectAction("More reactions");
    await enterText("Search", "Lantern");
    await pressButton("🎃");

    await waitFor(() =>
      expect(conversation.messages[0].reactions).toMatchObject([
        { emoji: "🎃" },
      ]),
    );
  });

  test("Forward sends the message to the selected conversation", async () => {
    const destination = new FakeConversation({ displayName: "Leila" });
    destination.addMessage();
    await renderConversation(createFriendConversation(), [destination]);

    await selectAction("Forward");
    await fireEvent.press(await screen.findByText("Leila"));
    await pressButton("Forward");

    await expectSentMessage({
      conversationId: destination.id,
      body: "Door 4411",
      isForwarded: true,
    });
  });

  test("Forward shows a selected conversation that the search does not match", async () => {
    const destination = new FakeConversation({ displayName: "Leila" });
    destination.addMessage();
    await renderConversation(createFriendConversation(), [destination]);
    await selectAction("Forward");
    await fireEvent.press(await screen.findByText("Leila"));

    await enterText("Search", "Zoe");

    expect(
      screen.getByRole("button", { name: /Deselect .*Leila/ }),
    ).toBeOnTheScreen();
  });

  test("Forward starts a conversation with a friend who has none", async () => {
    const source = createFriendConversation();
    const destination = new FakeConversation({ displayName: "Leila" });
    await renderConversation(source);
    serveUserProfiles([{ ...destination.peer, relationship: "friend" }]);
    serveConversations([source, destination]);
    fakeServer.onRequest("post", "/conversations", destination.getSnapshot());

    await selectAction("Forward");
    await fireEvent.press(await screen.findByText("Leila"));
    await pressButton("Forward");

    await expectSentMessage({ conversationId: destination.id });
  });
});

test("the menu scales a tall message to no less than half its size", async () => {
  await renderConversation(createFriendConversation());
  await fireEvent(screen.getByText("Door 4411"), "longPress");
  const preview = await screen.findByTestId("message-preview", {
    includeHiddenElements: true,
  });

  await fireEvent(preview, "layout", {
    nativeEvent: { layout: { height: 300 } },
  });
  await fireEvent(preview, "contentSizeChange", 390, 1500);

  expect(preview).toHaveStyle({ transform: [{ scale: 0.5 }] });
});

describe("Android back", () => {
  test("closes the message menu", async () => {
    await renderConversation(createFriendConversation());
    await fireEvent(screen.getByText("Door 4411"), "longPress");

    await pressAndroidBack();

    expect(screen.queryByText("Forward")).toBeNull();
  });

  test("cancels a pending reply", async () => {
    await renderConversation(createFriendConversation());
    await selectAction("Reply");

    await pressAndroidBack();

    expect(screen.queryByLabelText("Cancel reply")).toBeNull();
  });
});
