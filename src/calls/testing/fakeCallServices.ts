import { createStore } from "zustand";

import { FakePeerConnection } from "../../../dev/calls/FakePeerConnection";
import type {
  CaptureSource,
  PeerConnectionOptions,
} from "../../services/WebRtc";

function createFakeDevice(kind: string) {
  return { track: { kind, enabled: true }, close: jest.fn() };
}

/** Records the devices and connections that the app opens. */
export function createFakeWebRtc() {
  const devices = {
    microphone: createFakeDevice("audio"),
    frontCamera: createFakeDevice("video"),
    backCamera: createFakeDevice("video"),
  };
  const connections: FakePeerConnection[] = [];
  return {
    ...devices,
    connections,
    VideoView: () => null,
    openDevice: jest.fn(async (source: CaptureSource) => devices[source]),
    createPeerConnection(options: PeerConnectionOptions) {
      const connection = new FakePeerConnection(options);
      connections.push(connection);
      return connection;
    },
  };
}

export function createFakeCallAudio() {
  return {
    requestHeadsetAccess: jest.fn(),
    playAlert: jest.fn(),
    startSession: jest.fn(),
    stopSession: jest.fn(),
    setSpeakerOn: jest.fn(),
    startRingtone: jest.fn(),
    stopRingtone: jest.fn(),
    startRingback: jest.fn(),
    stopRingback: jest.fn(),
  };
}

export function createFakeBackgroundCall() {
  const { setState, subscribe } = createStore<boolean>(() => false);
  return {
    canUseCamera: false,
    startService: jest.fn(),
    stopService: jest.fn(),
    setPictureInPictureEnabled: jest.fn(),
    subscribeToPictureInPicture: subscribe,
    setPictureInPictureActive: setState,
  };
}
