import { render, screen } from "@testing-library/react-native";
import { mediaDevices } from "react-native-webrtc";

import { nativeWebRtc } from "./nativeWebRtc";

const mockRecordRelease = jest.fn();
const mockRemoteTrack = { kind: "video" };

jest.mock("react-native-webrtc", () => ({
  mediaDevices: { getUserMedia: jest.fn() },
  MediaStream: jest.fn(() => ({
    toURL: () => "stream-url",
    release: () => mockRecordRelease("view stream"),
  })),
  RTCPeerConnection: class extends EventTarget {
    getReceivers() {
      return [{ track: mockRemoteTrack }];
    }
    close() {
      mockRecordRelease("connection");
    }
  },
  RTCView: "RTCView",
}));

test("a camera is released after the stream that displays it", async () => {
  mediaDevices.getUserMedia.mockResolvedValue({
    getTracks: () => [{ kind: "video" }],
    release: () => mockRecordRelease("camera"),
  });
  const camera = await nativeWebRtc.openDevice("backCamera");
  await render(<nativeWebRtc.VideoView track={camera.track} />);

  camera.close();
  await screen.unmount();

  expect(mockRecordRelease.mock.calls).toEqual([["view stream"], ["camera"]]);
});

test("a connection closes after the stream that displays its track is released", async () => {
  const connection = nativeWebRtc.createPeerConnection({});
  await render(<nativeWebRtc.VideoView track={mockRemoteTrack} />);

  connection.close();
  await screen.unmount();

  expect(mockRecordRelease.mock.calls).toEqual([
    ["view stream"],
    ["connection"],
  ]);
});

test("the end-of-candidates event is not forwarded", () => {
  const onIceCandidate = jest.fn();
  const connection = nativeWebRtc.createPeerConnection({ onIceCandidate });
  const candidate = { candidate: "candidate:1" };

  connection.dispatchEvent(
    Object.assign(new Event("icecandidate"), { candidate }),
  );
  connection.dispatchEvent(
    Object.assign(new Event("icecandidate"), { candidate: null }),
  );

  expect(onIceCandidate.mock.calls).toEqual([[candidate]]);
});

test("a video view starts picture-in-picture by itself", async () => {
  await render(
    <nativeWebRtc.VideoView track={{ kind: "video" }} allowsPictureInPicture />,
  );

  expect(screen.root.props).toMatchObject({
    streamURL: "stream-url",
    iosPIP: { startAutomatically: true },
  });
});
