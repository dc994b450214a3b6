import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { ApiError } from "../../api/ApiError";
import { useCallStore } from "../../calls/callStore";
import { MessageBubble } from "../../messages/bubble/MessageBubble";
import { startTestSync } from "../../testing/chatFixtures";
import { FakeConversation } from "../../testing/FakeConversation";
import { fakeServer } from "../../testing/fakeServer";
import { pressButton } from "../../testing/interactions";
import { renderConversation } from "../../testing/renderConversation";
import { renderScreen } from "../../testing/renderScreen";
import { ConversationScreen } from "./ConversationScreen";

// Wraps the real component to count its renders.
jest.mock("../../messages/bubble/MessageBubble", () => ({
  MessageBubble: jest.fn(
    jest.requireActual("../../messages/bubble/MessageBubble").MessageBubble,
  ),
}));

async function openConversation({ messageCount = 1 } = {}) {
  const conversation = new FakeConversation();
  conversation.addMessages(messageCount);
  conversation.addReceipt(conversation.userId, { read: messageCount });
  return { conversation, ...(await renderConversation(conversation)) };
}

function getInput() {
  return screen.getByLabelText("Message");
}

async function sendText(text) {
  await fireEvent.changeText(getInput(), text);
  await pressButton("Send");
}

async function receiveText(conversation, body) {
  await act(async () => conversation.publishMessage({ body }));
  await screen.findByText(body);
  await waitFor(() =>
    expect(conversation.getState().lastDeliveredSequence).toBe(
      conversation.messages.length,
    ),
  );
}

function rejectMessages() {
  fakeServer.onEvent(
    "message:send",
    new ApiError("recipient_unavailable", "The recipient is blocked"),
  );
}

describe("sending", () => {
  test("a sent message appears and clears the composer", async () => {
    await openConversation();

    await sendText(" hi ");

    expect(await screen.findByLabelText("Sent")).toBeOnTheScreen();
    expect(fakeServer.getEvents("message:send")).toMatchObject([
      { body: "hi" },
    ]);
    expect(getInput()).toHaveDisplayValue("");
  });

  test.each([
    ["Delivered", { delivered: 2 }],
    ["Read", { read: 2 }],
  ])("the recipient's receipt shows %s", async (expectedLabel, sequences) => {
    const { conversation } = await openConversation();
    await sendText("hi");
    await screen.findByLabelText("Sent");

    await act(async () =>
      conversation.publishReceipt(conversation.peer.id, sequences),
    );

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test("a message written offline shows as sending under the offline notice", async () => {
    await openConversation();
    await act(async () => fakeServer.setReachable(false));

    await sendText("hi");

    expect(screen.getByLabelText("Sending")).toBeOnTheScreen();
    expect(await screen.findByText("Offline")).toBeOnTheScreen();
  });

  test("Retry sends a rejected message again", async () => {
    const { conversation } = await openConversation();
    rejectMessages();
    await sendText("hi");
    await screen.findByLabelText("Not sent");
    fakeServer.onEvent("message:send", (request) =>
      conversation.acceptMessage(request),
    );

    await pressButton("Retry");

    expect(await screen.findByLabelText("Sent")).toBeOnTheScreen();
  });

  test("a rejected message is deleted after confirmation", async () => {
    await openConversation();
    rejectMessages();
    await sendText("hi");

    await pressButton("Delete message");
    await pressButton("Delete");

    await waitFor(() => expect(screen.queryByText("hi")).toBeNull());
  });

  test("a draft over the limit is kept, with an error that names the limit", async () => {
    await openConversation();
    const text = "a".repeat(8003);

    await sendText(text);

    expect(
      screen.getByText(/up to 8,000 characters. Remove 3/),
    ).toBeOnTheScreen();
    expect(getInput()).toHaveDisplayValue(text);
    expect(fakeServer.getEvents("message:send")).toEqual([]);
  });

  test("an empty conversation offers a greeting", async () => {
    await openConversation({ messageCount: 0 });

    await pressButton("Say hello");

    expect(await screen.findByText("👋")).toBeOnTheScreen();
  });
});

describe("read marking", () => {
  afterEach(() =>
    act(async () => useCallStore.setState({ pendingCall: null })),
  );

  test("a message that arrives while visible is marked as read", async () => {
    const { conversation } = await openConversation();

    await receiveText(conversation, "hi");

    await waitFor(() =>
      expect(conversation.getState().lastReadSequence).toBe(2),
    );
  });

  test("a message that arrives in the background is read only on foreground", async () => {
    const { conversation, services } = await openConversation();
    await act(async () => services.appLifecycle.setForeground(false));
    await receiveText(conversation, "hi");
    expect(conversation.getState().lastReadSequence).toBe(1);

    await act(async () => services.appLifecycle.setForeground(true));

    await waitFor(() =>
      expect(conversation.getState().lastReadSequence).toBe(2),
    );
  });

  test("a message that arrives under another screen stays unread", async () => {
    const { conversation } = await openConversation();
    await act(async () => router.push("/settings"));

    await act(async () => conversation.publishMessage());

    await waitFor(() =>
      expect(conversation.getState()).toMatchObject({
        lastDeliveredSequence: 2,
        lastReadSequence: 1,
      }),
    );
  });

  test("a message that arrives under a call stays unread", async () => {
    const { conversation } = await openConversation();
    const pendingCall = {
      id: "call",
      kind: "app_voice",
      callee: conversation.peer,
    };
    await act(async () => useCallStore.setState({ pendingCall }));

    await receiveText(conversation, "hi");

    expect(conversation.getState().lastReadSequence).toBe(1);
  });

  test("nothing is read while earlier unread messages are downloading", async () => {
    const conversation = new FakeConversation();
    conversation.addMessages(30);
    jest
      .spyOn(conversation, "getHistoryPage")
      .mockReturnValue(new Promise(() => undefined));
    await renderConversation(conversation);

    await receiveText(conversation, "hi");

    expect(conversation.getState().lastReadSequence).toBe(0);
  });

  test("only the unread messages on screen are read, and the jump button counts the rest", async () => {
    const conversation = new FakeConversation();
    conversation.addMessages(30);

    await renderConversation(conversation);

    // FlashList's mocked layout fits nine rows.
    await waitFor(() =>
      expect(conversation.getState().lastReadSequence).toBe(9),
    );
    expect(
      await screen.findByRole("button", { name: "21 unread messages" }),
    ).toBeOnTheScreen();
  });
});

describe("rendering", () => {
  test("a keystroke renders no message", async () => {
    await openConversation({ messageCount: 5 });
    await screen.findByText("Message 1");
    MessageBubble.mockClear();

    await fireEvent.changeText(getInput(), "h");

    expect(MessageBubble).not.toHaveBeenCalled();
  });

  test("the other user's typing shows in the header and renders no message", async () => {
    const { conversation } = await openConversation();
    MessageBubble.mockClear();

    await act(async () =>
      fakeServer.publishEvent("conversation:typing", {
        conversationId: conversation.id,
        user: conversation.peer,
      }),
    );

    expect(await screen.findByText(/typing/)).toBeOnTheScreen();
    expect(MessageBubble).not.toHaveBeenCalled();
  });

  test("a new message renders only itself and its predecessor", async () => {
    const { conversation } = await openConversation({ messageCount: 5 });
    await screen.findByText("Message 1");
    MessageBubble.mockClear();

    await receiveText(conversation, "hi");

    const renderedBodies = MessageBubble.mock.calls.map(
      ([{ message }]) => message.body,
    );
    expect(renderedBodies.sort()).toEqual(["Message 5", "hi"]);
  });
});

test("the header opens the conversation's info", async () => {
  const { conversation, getPathname } = await openConversation();

  await fireEvent.press(screen.getByText("Ana Souza"));

  await waitFor(() =>
    expect(getPathname()).toBe(`/conversations/${conversation.id}/info`),
  );
});

test("an unknown conversation shows that it was not found", async () => {
  await startTestSync([]);

  await renderScreen(
    <ConversationScreen conversationId={new FakeConversation().id} />,
  );

  expect(await screen.findByText("Chat not found")).toBeOnTheScreen();
});
