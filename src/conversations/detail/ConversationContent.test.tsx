import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { Linking } from "react-native";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";

import { ApiError } from "../../api/ApiError";
import { pressAndroidBack } from "../../testing/androidBack";
import { FakeConversation } from "../../testing/FakeConversation";
import { fakeServer } from "../../testing/fakeServer";
import {
  createUserProfile,
  serveUserProfiles,
} from "../../testing/friendFixtures";
import { enterText, pressButton } from "../../testing/interactions";
import { renderConversation } from "../../testing/renderConversation";
import { createCurrentUser } from "../../testing/startTestSession";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

const OUTGOING_FIELDS = { senderId: createCurrentUser().id };
const GROUP = {
  title: "Lunch",
  otherPeers: [{ displayName: "Kenji Mori", handle: "kenji" }],
};
const VOICE_MEDIA = {
  mediaKey: "voice-key",
  kind: "voice",
  mimeType: "audio/mp4",
  fileName: "voice.m4a",
  sizeBytes: 2048,
  durationMs: 14_000,
  waveform: [10, 100],
};

function createConversation(messageFields = {}, group = undefined) {
  const conversation = new FakeConversation({ displayName: "Ana" }, group);
  conversation.addMessage({ body: "Door 4411", ...messageFields });
  serveUserProfiles([
    { ...createUserProfile("Ana", "friend"), ...conversation.peer },
  ]);
  return conversation;
}

async function selectAction(name) {
  await fireEvent(screen.getByText("Door 4411"), "longPress");
  await pressButton(name);
}

async function expectSentMessage(fields) {
  await waitFor(() =>
    expect(fakeServer.getEvents("message:send")).toMatchObject([fields]),
  );
}

describe("replies", () => {
  test("a reply names the original message", async () => {
    const conversation = createConversation();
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
      await renderConversation(createConversation());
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
      await renderConversation(createConversation());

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
    const conversation = createConversation();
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
    await renderConversation(createConversation());

    await selectAction("Copy");

    expect(setStringAsync).toHaveBeenCalledWith("Door 4411");
  });

  test("Edit changes the body and then restores the draft", async () => {
    await renderConversation(createConversation(OUTGOING_FIELDS));
    await enterText("Message", "A draft");

    await selectAction("Edit");
    await enterText("Message", "Door 4412");
    await pressButton("Save");

    expect(await screen.findByText("Door 4412")).toBeOnTheScreen();
    expect(screen.getByLabelText("Message")).toHaveDisplayValue("A draft");
  });

  test("a refused edit keeps the edited text", async () => {
    await renderConversation(createConversation(OUTGOING_FIELDS));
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
    await renderConversation(createConversation(OUTGOING_FIELDS));

    await selectAction("Delete");
    await pressButton(action);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("pressing one's own reaction removes it", async () => {
    await renderConversation(createConversation());
    await selectAction("👍");

    await pressButton("Reaction 👍, 1");

    await waitFor(() => expect(screen.queryByText("👍")).toBeNull());
  });

  test("the emoji picker finds a reaction by name", async () => {
    const conversation = createConversation();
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
    await renderConversation(createConversation(), [destination]);

    await selectAction("Forward");
    await fireEvent.press(await screen.findByText("Leila"));
    await pressButton("Forward");

    await expectSentMessage({
      conversationId: destination.id,
      body: "Door 4411",
      isForwarded: true,
    });
  });
});

describe("Android back", () => {
  test("closes the message menu", async () => {
    await renderConversation(createConversation());
    await fireEvent(screen.getByText("Door 4411"), "longPress");

    await pressAndroidBack();

    expect(screen.queryByText("Forward")).toBeNull();
  });

  test("cancels a pending reply", async () => {
    await renderConversation(createConversation());
    await selectAction("Reply");

    await pressAndroidBack();

    expect(screen.queryByLabelText("Cancel reply")).toBeNull();
  });
});

describe("text", () => {
  test("a link opens without the full stop after it", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await renderConversation(
      createConversation({ body: "See https://example.com/c/my_daily_news." }),
    );

    await fireEvent.press(screen.getByRole("link"));

    expect(openUrl).toHaveBeenCalledWith("https://example.com/c/my_daily_news");
  });

  test("Read more reveals the end of a long message", async () => {
    await renderConversation(
      createConversation({ body: `${"word ".repeat(200)}ending` }),
    );
    expect(screen.queryByText(/ending/)).toBeNull();

    await fireEvent.press(screen.getByText("Read more"));

    expect(screen.getByText(/ending$/)).toBeOnTheScreen();
  });
});

describe("groups", () => {
  test("consecutive messages name their sender once", async () => {
    const conversation = createConversation({}, GROUP);
    conversation.addMessage();

    await renderConversation(conversation);

    expect(screen.getAllByText("Ana")).toHaveLength(1);
  });

  test("a suggestion completes a mention", async () => {
    await renderConversation(createConversation({}, GROUP));

    await enterText("Message", "Ask @mor");
    await pressButton(/Kenji Mori/);

    expect(screen.getByLabelText("Message")).toHaveDisplayValue("Ask @kenji ");
  });

  test("Read by counts the members who have read a message", async () => {
    const conversation = createConversation(OUTGOING_FIELDS, GROUP);
    conversation.addReceipt(conversation.peer.id, { read: 1 });
    await renderConversation(conversation);

    await selectAction("Read by");

    expect(await screen.findByText("Read · 1")).toBeOnTheScreen();
  });
});

test("a non-friend's conversation offers to add them", async () => {
  const conversation = createConversation();
  serveUserProfiles([{ ...createUserProfile("Ana"), ...conversation.peer }]);
  await renderConversation(conversation);

  await pressButton("Add friend");

  expect(await screen.findByText(/waiting for an answer/)).toBeOnTheScreen();
});

describe("voice notes", () => {
  async function startRecording() {
    await fireEvent(
      screen.getByLabelText("Record a voice note"),
      "accessibilityAction",
    );
    await screen.findByLabelText("Stop recording");
  }

  beforeEach(() => {
    fakeServer.onRequest("post", "/media", VOICE_MEDIA);
    fakeServer.onRequest("get", "/media/{key}", "");
    fakeServer.onRequest("post", "/voice-previews", {
      ...VOICE_MEDIA,
      mediaKey: "preview-key",
    });
  });

  test("a recording is previewed and sent with the selected effect", async () => {
    const { services } = await renderConversation(createConversation());
    await startRecording();
    await pressButton("Stop recording");

    await fireEvent.press(await screen.findByText("Robot"));
    await waitFor(() =>
      expect(services.voiceAudio.players).toMatchObject([
        { uri: "file:///cache/preview-key" },
      ]),
    );
    await pressButton("Send");

    await expectSentMessage({
      kind: "voice",
      effect: "robot",
      mediaKey: "voice-key",
    });
  });

  test("the background ends a recording and keeps it", async () => {
    const { services } = await renderConversation(createConversation());
    await startRecording();

    await act(async () => services.appLifecycle.setForeground(false));

    expect(await screen.findByText("No effect")).toBeOnTheScreen();
  });

  test("a note stops playing when its sender deletes it", async () => {
    const conversation = createConversation({
      kind: "voice",
      body: null,
      media: VOICE_MEDIA,
    });
    const { services } = await renderConversation(conversation);
    await fireEvent.press(
      await screen.findByRole("button", { name: "Play", disabled: false }),
    );
    await screen.findByLabelText("Pause");

    await act(async () =>
      fakeServer.publishEvent(
        "message:updated",
        conversation.deleteMessage(1, "all"),
      ),
    );

    await waitFor(() =>
      expect(services.voiceAudio.players[0].release).toHaveBeenCalled(),
    );
  });
});

test("a sent sticker appears among the recent ones", async () => {
  const pack = {
    id: "pack",
    name: "Birds",
    items: [{ id: "01-thumbs-up", mediaKey: "sticker-key" }],
  };
  fakeServer.onRequest("get", "/sticker-packs", { items: [pack] });
  await renderConversation(createConversation());

  await pressButton("Stickers");
  await pressButton("thumbs up");
  await fireEvent(screen.getByLabelText("Message"), "focus");
  await pressButton("Stickers");

  await expectSentMessage({ kind: "sticker", mediaKey: "sticker-key" });
  expect(screen.getByRole("tab", { name: "Recent" })).toBeOnTheScreen();
});
