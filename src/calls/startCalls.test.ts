import { fakeServer } from "../testing/fakeServer";
import { RECONNECT_TIMEOUT_MS } from "./call";
import { dialParty, endCall, setMuted } from "./callActions";
import { cancelPendingCall, useCallStore } from "./callStore";
import { CALL_SYNC_INTERVAL_MS } from "./startCallSync";
import {
  createActiveCall,
  createCompletedCall,
  createIncomingCall,
  createMissedCall,
  createOutgoingCall,
  createParticipant,
} from "./testing/callFactories";
import {
  flushPromises,
  publishCall,
  setServerCalls,
  startTestCalls,
  stopTestCalls,
} from "./testing/startTestCalls";

const ANA = createParticipant("Ana");

function getCallIds() {
  return useCallStore.getState().calls.map(({ id }) => id);
}

beforeEach(() => jest.useFakeTimers());

describe("ringing", () => {
  test("a call that began before the app connected rings", async () => {
    const { callAudio, webRtc } = await startTestCalls([
      createIncomingCall("Ana"),
    ]);

    expect(callAudio.startRingtone).toHaveBeenCalledTimes(1);
    expect(webRtc.openDevice).not.toHaveBeenCalled();
  });

  test("an invitation that arrives after its cancellation does not ring", async () => {
    const { callAudio } = await startTestCalls();

    await publishCall(createMissedCall("Ana"));
    fakeServer.publishEvent("call:incoming", createIncomingCall("Ana"));

    expect(callAudio.startRingtone).not.toHaveBeenCalled();
  });

  test("answering on another device stops the ringtone", async () => {
    const { callAudio } = await startTestCalls([createIncomingCall("Ana")]);

    await publishCall(
      createActiveCall("Ana", { deviceSessionId: "other-device" }),
    );

    expect(callAudio.stopRingtone).toHaveBeenCalled();
    expect(getCallIds()).toEqual([]);
  });

  test("a waiting call rings normally once the active call ends", async () => {
    const { callAudio } = await startTestCalls([
      createActiveCall("Ana"),
      createIncomingCall("Kenji"),
    ]);
    expect(callAudio.startRingtone).not.toHaveBeenCalled();

    await publishCall(createCompletedCall("Ana"));

    expect(callAudio.startRingtone).toHaveBeenCalled();
  });
});

describe("dialing", () => {
  test("canceling before the acknowledgement ends the call", async () => {
    await startTestCalls();
    fakeServer.onEvent("call:invite", createOutgoingCall("Ana"));

    const dialing = dialParty(ANA, "app_voice");
    cancelPendingCall();
    await dialing;

    expect(fakeServer.getEvents("call:end")).toMatchObject([
      { callId: "call-ana" },
    ]);
    expect(getCallIds()).toEqual([]);
  });

  test("crossed calls become the callee's call", async () => {
    const { webRtc } = await startTestCalls([createIncomingCall("Ana")]);
    fakeServer.onEvent("call:invite", createActiveCall("Ana"));

    await dialParty(ANA, "app_voice");

    expect(getCallIds()).toEqual(["call-ana"]);
    expect(webRtc.connections).toHaveLength(1);
  });
});

describe("media", () => {
  test("muting disables the track and tells the peer", async () => {
    const { webRtc } = await startTestCalls([createActiveCall("Ana")]);

    setMuted(true);

    expect(webRtc.microphone.track.enabled).toBe(false);
    expect(fakeServer.getEvents("call:media")).toMatchObject([
      { isMuted: true },
    ]);
  });

  test("a muted call stays muted when the app rejoins it", async () => {
    const { webRtc } = await startTestCalls([
      createActiveCall("Ana", { own: { isMuted: true } }),
    ]);

    expect(webRtc.microphone.track.enabled).toBe(false);
  });

  test("only the peer that is not held receives the microphone", async () => {
    const { webRtc } = await startTestCalls([
      createActiveCall("Ana", { own: { isHeld: true } }),
      createActiveCall("Kenji"),
    ]);

    const [held, active] = webRtc.connections.map(
      (connection) => connection.getTransceivers()[0],
    );

    expect(held.sender.track).toBeNull();
    expect(held.receiver.track.enabled).toBe(false);
    expect(active.sender.track).toBe(webRtc.microphone.track);
  });

  test("a microphone that opens after the call has ended is closed", async () => {
    const { webRtc } = await startTestCalls();
    const opening = Promise.withResolvers();
    webRtc.openDevice.mockReturnValue(opening.promise);
    await publishCall(createActiveCall("Ana"));

    await publishCall(createCompletedCall("Ana"));
    opening.resolve(webRtc.microphone);
    await flushPromises();

    expect(webRtc.microphone.close).toHaveBeenCalledTimes(1);
  });

  test("the call fails when the microphone cannot open", async () => {
    const { webRtc } = await startTestCalls();
    webRtc.openDevice.mockRejectedValue(new Error("NotReadableError"));

    await publishCall(createActiveCall("Ana"));

    expect(fakeServer.getEvents("call:end")).toEqual([
      { callId: "call-ana", hasFailed: true },
    ]);
  });

  test("the call fails after 30 seconds without media", async () => {
    const { webRtc } = await startTestCalls([createActiveCall("Ana")]);

    webRtc.connections[0].options.onStateChange("disconnected");
    await jest.advanceTimersByTimeAsync(RECONNECT_TIMEOUT_MS);

    expect(useCallStore.getState().endedCall?.state).toBe("failed");
  });

  test("signing out releases the microphone, the connection and the audio session", async () => {
    const { callAudio, webRtc } = await startTestCalls([
      createActiveCall("Ana"),
    ]);

    stopTestCalls();

    expect(webRtc.microphone.close).toHaveBeenCalled();
    expect(webRtc.connections[0].signalingState).toBe("closed");
    expect(callAudio.stopSession).toHaveBeenCalled();
  });
});

describe("network faults", () => {
  test("after 5 seconds offline the same call continues with an ICE restart", async () => {
    await startTestCalls([createActiveCall("Ana")]);

    fakeServer.setReachable(false);
    await jest.advanceTimersByTimeAsync(5_000);
    fakeServer.setReachable(true);
    await jest.advanceTimersByTimeAsync(RECONNECT_TIMEOUT_MS);

    expect(getCallIds()).toEqual(["call-ana"]);
    expect(fakeServer.getEvents("call:signal")).toHaveLength(2);
  });

  test("ringing stops after 30 seconds offline", async () => {
    const { callAudio } = await startTestCalls([createIncomingCall("Ana")]);

    fakeServer.setReachable(false);
    await jest.advanceTimersByTimeAsync(RECONNECT_TIMEOUT_MS);

    expect(callAudio.stopRingtone).toHaveBeenCalled();
  });

  test("a call that was hung up offline does not return on reconnect", async () => {
    await startTestCalls([createActiveCall("Ana")]);
    fakeServer.setReachable(false);

    endCall("call-ana");
    fakeServer.setReachable(true);
    await flushPromises();

    expect(getCallIds()).toEqual([]);
    expect(fakeServer.getEvents("call:end")).toHaveLength(1);
  });

  test("the periodic synchronization replaces a lost end event", async () => {
    await startTestCalls([createActiveCall("Ana")]);
    setServerCalls([]);
    fakeServer.onRequest("get", "/calls/call-ana", createCompletedCall("Ana"));

    await jest.advanceTimersByTimeAsync(CALL_SYNC_INTERVAL_MS);

    expect(getCallIds()).toEqual([]);
  });

  test("an older revision does not replace a newer one", async () => {
    await startTestCalls([createActiveCall("Ana")]);

    await publishCall(createIncomingCall("Ana"));

    expect(useCallStore.getState().calls[0].state).toBe("active");
  });
});
