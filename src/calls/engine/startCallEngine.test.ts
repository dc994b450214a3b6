import { createTestServices } from "../../testing/createTestServices";
import { fakeServer } from "../../testing/fakeServer";
import {
  answerCall,
  flipCamera,
  setCameraOn,
  setMuted,
  setSpeakerOn,
} from "../callActions";
import {
  createActiveCall,
  createCompletedCall,
  createIncomingCall,
  createPhoneCall,
} from "../testing/callFactories";
import {
  flushPromises,
  publishCall,
  startTestCalls,
} from "../testing/startTestCalls";

async function startVideoCall(services = createTestServices()) {
  await startTestCalls([createActiveCall("Ana")], services);
  setCameraOn("call-ana", true);
  await flushPromises();
  const [connection] = services.webRtc.connections;
  const [audioSender, videoSender] = connection
    .getTransceivers()
    .map(({ sender }) => sender);
  return { ...services, connection, audioSender, videoSender };
}

function reportLoss(connection, fractionLost: number) {
  jest
    .spyOn(connection, "getStats")
    .mockResolvedValue([
      { type: "remote-inbound-rtp", kind: "audio", fractionLost },
    ]);
}

beforeEach(() => jest.useFakeTimers());

test("turning the camera on sends video without a new offer", async () => {
  const { backgroundCall, videoSender, webRtc } = await startVideoCall();

  expect(videoSender.track).toBe(webRtc.frontCamera.track);
  expect(fakeServer.getEvents("call:signal")).toHaveLength(1);
  expect(fakeServer.getEvents("call:media")).toMatchObject([
    { isCameraOn: true },
  ]);
  expect(backgroundCall.setPictureInPictureEnabled).toHaveBeenLastCalledWith(
    true,
  );
});

test("flipping closes one camera and sends the other", async () => {
  const { videoSender, webRtc } = await startVideoCall();

  flipCamera();
  await flushPromises();

  expect(webRtc.frontCamera.close).toHaveBeenCalled();
  expect(videoSender.track).toBe(webRtc.backCamera.track);
});

test("the call keeps its audio when the camera fails", async () => {
  const { audioSender, videoSender, webRtc } = await startVideoCall();
  webRtc.openDevice.mockRejectedValue(new Error("NotReadableError"));

  flipCamera();
  await flushPromises();

  expect(videoSender.track).toBeNull();
  expect(audioSender.track).toBe(webRtc.microphone.track);
  expect(fakeServer.getEvents("call:media").at(-1)).toMatchObject({
    isCameraOn: false,
  });
});

describe("the speaker", () => {
  test("turns on when the camera starts in a voice call", async () => {
    const { callAudio } = await startVideoCall();

    expect(callAudio.setSpeakerOn).toHaveBeenLastCalledWith(true);
  });

  test("stays off when the camera fails to start in a voice call", async () => {
    const { callAudio, webRtc } = await startTestCalls([
      createActiveCall("Ana"),
    ]);
    webRtc.openDevice.mockRejectedValue(new Error("NotReadableError"));

    setCameraOn("call-ana", true);
    await flushPromises();

    expect(callAudio.setSpeakerOn).not.toHaveBeenCalledWith(true);
  });

  test("stays off after a flip if the user turned it off", async () => {
    const { callAudio } = await startVideoCall();
    setSpeakerOn(false);

    flipCamera();
    await flushPromises();

    expect(callAudio.setSpeakerOn).toHaveBeenLastCalledWith(false);
  });

  test("is on from the start of a video call", async () => {
    const { callAudio } = await startTestCalls([
      createIncomingCall("Ana", { kind: "app_video" }),
    ]);
    fakeServer.onEvent("call:answer", createActiveCall("Ana"));

    await answerCall("call-ana", { isVideo: true });
    await flushPromises();

    expect(callAudio.setSpeakerOn.mock.calls).toEqual([[true]]);
  });
});

test("video pauses on a poor connection and resumes after it recovers", async () => {
  const { connection, videoSender, webRtc } = await startVideoCall();

  reportLoss(connection, 0.3);
  await jest.advanceTimersByTimeAsync(6_000);
  expect(videoSender.track).toBeNull();

  reportLoss(connection, 0);
  await jest.advanceTimersByTimeAsync(16_000);
  expect(videoSender.track).toBe(webRtc.frontCamera.track);
});

test("the camera closes in the background where the system forbids it", async () => {
  const { appLifecycle, webRtc } = await startVideoCall();

  appLifecycle.setForeground(false);

  expect(webRtc.frontCamera.close).toHaveBeenCalled();
});

test("a voice call answered during a video call gets no video", async () => {
  const { webRtc } = await startVideoCall();

  await publishCall(createActiveCall("Ana", { own: { isHeld: true } }));
  await publishCall(createActiveCall("Kenji"));

  expect(webRtc.connections[1].getTransceivers()[1].sender.track).toBeNull();
});

test("mute outlasts a hold", async () => {
  const { webRtc } = await startTestCalls([createActiveCall("Ana")]);
  setMuted(true);

  await publishCall(createActiveCall("Ana", { own: { isHeld: true } }));
  await publishCall(createActiveCall("Ana"));

  expect(webRtc.microphone.track.enabled).toBe(false);
});

test("ending a video call releases the camera and the background service", async () => {
  const { backgroundCall, webRtc } = await startVideoCall();

  await publishCall(createCompletedCall("Ana"));

  expect(webRtc.frontCamera.close).toHaveBeenCalled();
  expect(backgroundCall.stopService).toHaveBeenCalled();
  expect(backgroundCall.setPictureInPictureEnabled).toHaveBeenLastCalledWith(
    false,
  );
});

test("adding a number replaces the mesh with one audio connection to the bridge", async () => {
  const { connection, webRtc } = await startVideoCall();

  await publishCall(createActiveCall("Ana", { bridgeId: "bridge" }));

  expect(connection.signalingState).toBe("closed");
  expect(webRtc.connections[1].getTransceivers()).toHaveLength(1);
  expect(fakeServer.getEvents("call:signal").at(-1)).toMatchObject({
    peerId: "bridge",
  });
});

test("an alert plays once, a minute before the cut-off", async () => {
  const { callAudio } = await startTestCalls([
    createPhoneCall({ durationSeconds: 55 }),
  ]);
  expect(callAudio.playAlert).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(9_000);

  expect(callAudio.playAlert).toHaveBeenCalledTimes(1);
});
