import { setImmediate as flushPromises } from "node:timers/promises";

import { createFakeWebRtc } from "../testing/fakeCallServices";
import {
  ICE_RESTART_DELAY_MS,
  NEGOTIATION_TIMEOUT_MS,
  PeerSession,
} from "./PeerSession";

const CANDIDATE = {
  type: "candidate",
  candidate: "candidate:1",
  sdpMid: "0",
  sdpMLineIndex: 0,
};

function createSdp(sessionId: number) {
  return `v=0\r\no=- ${sessionId} 1 IN IP4 0.0.0.0\r\n`;
}

async function createSession({ isOfferer }: { isOfferer: boolean }) {
  const webRtc = createFakeWebRtc();
  const sentSignalTypes: string[] = [];
  const session = new PeerSession({
    webRtc,
    endpoint: { id: "peer", isOfferer },
    configuration: { iceServers: [], iceTransportPolicy: "all" },
    sendSignal: ({ type }) => sentSignalTypes.push(type),
    onStatusChange: jest.fn(),
  });
  await flushPromises();
  return { session, sentSignalTypes, connections: webRtc.connections };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test("a candidate that precedes the offer is added after it", async () => {
  const { session, connections } = await createSession({ isOfferer: false });
  const addIceCandidate = jest.spyOn(connections[0], "addIceCandidate");
  session.handleSignal(CANDIDATE);
  await flushPromises();
  expect(addIceCandidate).not.toHaveBeenCalled();

  session.handleSignal({ type: "offer", sdp: createSdp(1) });
  await flushPromises();

  expect(addIceCandidate).toHaveBeenCalledWith(CANDIDATE);
});

test("an interrupted answerer requests restarts until it reconnects", async () => {
  const { sentSignalTypes, connections } = await createSession({
    isOfferer: false,
  });

  connections[0].options.onStateChange("disconnected");
  jest.advanceTimersByTime(ICE_RESTART_DELAY_MS + NEGOTIATION_TIMEOUT_MS);
  connections[0].options.onStateChange("connected");
  jest.advanceTimersByTime(NEGOTIATION_TIMEOUT_MS);

  expect(sentSignalTypes).toEqual(["restart", "restart"]);
});

test.each([
  { sessionId: 1, expectedCount: 1 },
  { sessionId: 2, expectedCount: 2 },
])(
  "a second offer with session id $sessionId leaves $expectedCount connections created",
  async ({ sessionId, expectedCount }) => {
    const { session, connections } = await createSession({ isOfferer: false });

    session.handleSignal({ type: "offer", sdp: createSdp(1) });
    session.handleSignal({ type: "offer", sdp: createSdp(sessionId) });
    await flushPromises();

    expect(connections).toHaveLength(expectedCount);
  },
);

test("a closed session sends nothing", async () => {
  const { session, sentSignalTypes } = await createSession({ isOfferer: true });

  session.handleSignal({ type: "restart" });
  session.close();
  await jest.advanceTimersByTimeAsync(NEGOTIATION_TIMEOUT_MS);

  expect(sentSignalTypes).toEqual(["offer"]);
});
