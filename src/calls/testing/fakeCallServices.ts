import { FakePeerConnection } from "../../../dev/calls/FakePeerConnection";
import type { PeerConnectionOptions } from "../../services/WebRtc";

/** Records the devices and connections that the app opens. */
export function createFakeWebRtc() {
  const microphone = {
    track: { kind: "audio", enabled: true },
    close: jest.fn(),
  };
  const connections: FakePeerConnection[] = [];
  return {
    microphone,
    connections,
    openMicrophone: jest.fn(async () => microphone),
    createPeerConnection(options: PeerConnectionOptions) {
      const connection = new FakePeerConnection(options);
      connections.push(connection);
      return connection;
    },
  };
}

export function createFakeCallAudio() {
  return {
    startSession: jest.fn(),
    stopSession: jest.fn(),
    setSpeakerOn: jest.fn(),
    startRingtone: jest.fn(),
    stopRingtone: jest.fn(),
    startRingback: jest.fn(),
    stopRingback: jest.fn(),
  };
}
