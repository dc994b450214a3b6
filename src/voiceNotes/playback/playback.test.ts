import { useCallStore } from "../../calls/callStore";
import { createTestServices } from "../../testing/createTestServices";
import {
  cyclePlaybackRate,
  playNote,
  seekNote,
  startPlaybackInterruptions,
  stopNote,
  useNotePlaybackStore,
} from "./playback";

let services;
let voiceAudio;
let stopInterruptions;

function startCall() {
  useCallStore.setState({ pendingCall: { id: "call" } });
}

beforeEach(() => {
  services = createTestServices();
  voiceAudio = services.voiceAudio;
  stopInterruptions = startPlaybackInterruptions(services);
});

afterEach(() => {
  stopInterruptions();
  useCallStore.setState({ pendingCall: null });
});

test("playing a second note releases the first", async () => {
  await playNote(voiceAudio, "first", "file:///first");

  await playNote(voiceAudio, "second", "file:///second");

  expect(voiceAudio.players[0].release).toHaveBeenCalled();
  expect(useNotePlaybackStore.getState()).toMatchObject({
    noteId: "second",
    isPlaying: true,
  });
});

test("of two notes started together, only the later plays", async () => {
  await Promise.all([
    playNote(voiceAudio, "first", "file:///first"),
    playNote(voiceAudio, "second", "file:///second"),
  ]);

  expect(voiceAudio.players.map(({ uri }) => uri)).toEqual(["file:///second"]);
});

test("a note starts at the position that was selected before playing", async () => {
  seekNote("note", 4500);

  await playNote(voiceAudio, "note", "file:///note");

  expect(voiceAudio.players[0].seekTo).toHaveBeenCalledWith(4.5);
});

test("the speed applies to the next note", async () => {
  cyclePlaybackRate();

  await playNote(voiceAudio, "note", "file:///note");

  expect(voiceAudio.players[0].setPlaybackRate).toHaveBeenCalledWith(
    1.5,
    "high",
  );
});

test("a finished note rewinds and releases the audio session", async () => {
  await playNote(voiceAudio, "note", "file:///note");

  voiceAudio.players[0].emitStatus({ didJustFinish: true });

  expect(useNotePlaybackStore.getState()).toMatchObject({
    isPlaying: false,
    positionMs: 0,
  });
  expect(voiceAudio.setSessionMode).toHaveBeenLastCalledWith("idle");
});

test.each([
  ["a call", startCall],
  ["the background", () => services.appLifecycle.setForeground(false)],
])("%s pauses playback", async (_cause, interruptPlayback) => {
  await playNote(voiceAudio, "note", "file:///note");

  interruptPlayback();

  expect(voiceAudio.players[0].pause).toHaveBeenCalled();
});

test("neither stopping nor playing changes the audio session during a call", async () => {
  await playNote(voiceAudio, "first", "file:///first");
  startCall();
  voiceAudio.setSessionMode.mockClear();

  stopNote();
  await playNote(voiceAudio, "second", "file:///second");

  expect(voiceAudio.setSessionMode).not.toHaveBeenCalled();
  expect(voiceAudio.players).toHaveLength(1);
});
