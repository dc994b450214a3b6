import { createTestServices } from "../../testing/createTestServices";
import { resolveConfirmation } from "../../ui/overlays/dialogStore";
import { MAX_DURATION_MS, VoiceRecording } from "./VoiceRecording";

let services;
let recorder;
let recording;

function getPhase() {
  return recording.store.getState().phase;
}

beforeEach(() => {
  jest.useFakeTimers();
  services = createTestServices();
  recorder = services.voiceAudio.recorder;
  recording = new VoiceRecording(recorder, services);
});

afterEach(() => jest.useRealTimers());

test("releasing a held button keeps the recording and its levels for review", async () => {
  await recording.startRecording();
  await jest.advanceTimersByTimeAsync(200);

  recording.releaseButton();
  await jest.advanceTimersByTimeAsync(500);

  expect(recording.store.getState()).toEqual({
    phase: "review",
    durationMs: 3000,
    levels: [36, 36],
    uri: recorder.uri,
  });
});

test.each([
  ["while recording", jest.fn()],
  ["during the review", () => recording.finishRecording()],
])("discarding %s deletes the file", async (_phase, advanceRecording) => {
  await recording.startRecording();
  await advanceRecording();

  await recording.discardRecording();

  expect(services.files.deleteTemporaryFile).toHaveBeenCalledWith(recorder.uri);
});

test("a tap records hands-free", async () => {
  const start = recording.startRecording();

  recording.releaseButton();
  await start;

  expect(getPhase()).toBe("locked");
});

test("a locked recording continues after the button is released", async () => {
  await recording.startRecording();

  recording.lockRecording();
  recording.releaseButton();

  expect(getPhase()).toBe("locked");
});

test("canceling while the recorder starts leaves the microphone off", async () => {
  const start = recording.startRecording();

  void recording.discardRecording();
  recording.releaseButton();
  await start;

  expect(getPhase()).toBe("idle");
  expect(recorder.stop).toHaveBeenCalledTimes(1);
  expect(services.voiceAudio.setSessionMode).toHaveBeenLastCalledWith("idle");
});

test("a recording stops at the limit and is kept", async () => {
  recorder.getStatus.mockReturnValue({ durationMillis: MAX_DURATION_MS });
  await recording.startRecording();

  await jest.advanceTimersByTimeAsync(100);

  expect(getPhase()).toBe("review");
});

test("a denied microphone offers the settings and records nothing", async () => {
  services.permissions.setStatus("microphone", "denied");
  const start = recording.startRecording();
  await jest.advanceTimersByTimeAsync(0);

  resolveConfirmation(true);
  await start;

  expect(services.permissions.openSettings).toHaveBeenCalled();
  expect(recorder.record).not.toHaveBeenCalled();
});

test("recording works again after the recorder fails to start", async () => {
  recorder.prepareToRecordAsync.mockRejectedValueOnce(
    new Error("The microphone is in use"),
  );
  await recording.startRecording();

  await recording.startRecording();

  expect(getPhase()).toBe("held");
});
