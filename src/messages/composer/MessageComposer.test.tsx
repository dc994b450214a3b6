import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { fakeServer } from "../../testing/fakeServer";
import { pressButton } from "../../testing/interactions";
import {
  createFriendConversation,
  expectSentMessage,
  renderConversation,
} from "../../testing/renderConversation";

const VOICE_MEDIA = {
  mediaKey: "voice-key",
  kind: "voice",
  mimeType: "audio/mp4",
  fileName: "voice.m4a",
  sizeBytes: 2048,
  durationMs: 14_000,
  waveform: [10, 100],
};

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
    const { services } = await renderConversation(createFriendConversation());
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
    const { services } = await renderConversation(createFriendConversation());
    await startRecording();

    await act(async () => services.appLifecycle.setForeground(false));

    expect(await screen.findByText("No effect")).toBeOnTheScreen();
  });

  test("a note stops playing when its sender deletes it", async () => {
    const conversation = createFriendConversation({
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
  await renderConversation(createFriendConversation());

  await pressButton("Stickers");
  await pressButton("thumbs up");
  await fireEvent(screen.getByLabelText("Message"), "focus");
  await pressButton("Stickers");

  await expectSentMessage({ kind: "sticker", mediaKey: "sticker-key" });
  expect(screen.getByRole("tab", { name: "Recent" })).toBeOnTheScreen();
});
