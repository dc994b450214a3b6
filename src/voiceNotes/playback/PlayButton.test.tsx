import { act, screen, waitFor } from "@testing-library/react-native";

import { updateDownloadPolicy } from "../../media/downloads/downloadSettingsStore";
import { getFileStatus } from "../../media/downloads/fileStatusStore";
import { setUpMediaTest } from "../../media/testing/mediaFixtures";
import { fakeServer } from "../../testing/fakeServer";
import { pressButton } from "../../testing/interactions";
import { renderScreen } from "../../testing/renderScreen";
import { pauseNote, seekNote, stopNote } from "./playback";
import { PlayButton } from "./PlayButton";

const VOICE_NOTE = { mediaKey: "voice", kind: "voice", sizeBytes: 2048 };

let services;
let response;

function renderButton() {
  return renderScreen(<PlayButton noteId="note" media={VOICE_NOTE} />, {
    services,
  });
}

async function completeDownload() {
  await act(() => response.resolve("content"));
  await waitFor(() => expect(getFileStatus("voice").name).toBe("ready"));
}

beforeEach(() => {
  services = setUpMediaTest();
  stopNote();
  response = Promise.withResolvers();
  fakeServer.onRequest("get", "/media/{key}", () => response.promise);
});

test("a note that is pressed during its automatic download plays afterwards", async () => {
  await renderButton();

  await pressButton("Play");
  await completeDownload();

  await screen.findByLabelText("Pause");
  expect(services.voiceAudio.players).toMatchObject([
    { uri: "file:///cache/voice" },
  ]);
});

test("a note that the policy refuses downloads and plays with one press", async () => {
  updateDownloadPolicy("wifi", { audio: false });
  await renderButton();

  await pressButton(/^Download/);
  await completeDownload();

  expect(await screen.findByLabelText("Pause")).toBeOnTheScreen();
});

test("a second press cancels the download", async () => {
  await renderButton();
  await pressButton("Play");

  await pressButton("Cancel download");

  expect(await screen.findByLabelText(/^Download/)).toBeOnTheScreen();
});

test.each([
  ["an interruption", pauseNote],
  ["selecting another note", () => seekNote("other", 0)],
])(
  "%s during the download cancels playback",
  async (_cause, cancelPlayback) => {
    await renderButton();
    await pressButton("Play");

    await act(() => cancelPlayback());
    await completeDownload();

    expect(services.voiceAudio.players).toEqual([]);
  },
);
