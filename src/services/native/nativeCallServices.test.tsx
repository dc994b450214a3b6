import { render, screen, waitFor } from "@testing-library/react-native";
import { createAudioPlayer, setIsAudioActiveAsync } from "expo-audio";
import {
  AppRegistry,
  NativeModules,
  PermissionsAndroid,
  Platform,
} from "react-native";
import { mediaDevices, MediaStream } from "react-native-webrtc";

import { backgroundCallModule } from "../../../modules/background-call";
import { createNativeBackgroundCall } from "./createNativeBackgroundCall";
import { createNativeCallAudio } from "./createNativeCallAudio";
import { nativeWebRtc } from "./nativeWebRtc";

// The library's JavaScript runs, so the assertions are about what reaches native code.
jest.mock("react-native-incall-manager", () => {
  const methods = ["start", "setForceSpeakerphoneOn", "stopRingback"];
  jest.requireActual("react-native").NativeModules.InCallManager =
    Object.fromEntries(methods.map((name) => [name, jest.fn()]));
  return jest.requireActual("react-native-incall-manager");
});
jest.mock("react-native-webrtc", () => ({
  mediaDevices: { getUserMedia: jest.fn() },
  MediaStream: jest.fn(() => ({
    toURL: () => "stream-url",
    release: jest.fn(),
  })),
  RTCPeerConnection: class extends EventTarget {},
  RTCView: "RTCView",
}));
jest.mock("expo-audio", () => ({
  setIsAudioActiveAsync: jest.fn(async () => undefined),
  createAudioPlayer: jest.fn(() => ({
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
  })),
}));
jest.mock("../../../modules/background-call", () => ({
  BACKGROUND_CALL_TASK_NAME: "BackgroundCall",
  backgroundCallModule: { startService: jest.fn(async () => undefined) },
}));

describe("call audio", () => {
  test.each([
    { isVideo: false, isSpeakerOn: true, route: "the speaker", flag: 1 },
    {
      isVideo: false,
      isSpeakerOn: false,
      route: "a headset or the earpiece",
      flag: 0,
    },
    {
      isVideo: true,
      isSpeakerOn: true,
      route: "a headset or the speaker",
      flag: 0,
    },
    { isVideo: true, isSpeakerOn: false, route: "the earpiece", flag: -1 },
  ])(
    "isVideo=$isVideo and isSpeakerOn=$isSpeakerOn select $route",
    ({ isVideo, isSpeakerOn, flag }) => {
      const callAudio = createNativeCallAudio();

      callAudio.startSession({ isVideo });
      callAudio.setSpeakerOn(isSpeakerOn);

      expect(
        NativeModules.InCallManager.setForceSpeakerphoneOn,
      ).toHaveBeenLastCalledWith(flag);
    },
  );

  test("the ringback on iOS keeps the call's audio session", () => {
    createNativeCallAudio().startRingback();

    expect(createAudioPlayer).toHaveBeenCalledWith(expect.anything(), {
      keepAudioSessionActive: true,
    });
  });

  test("an alert first enables the audio that a voice note disabled", async () => {
    setIsAudioActiveAsync.mockClear();

    createNativeCallAudio().playAlert();

    const player = createAudioPlayer.mock.results.at(-1).value;
    expect(setIsAudioActiveAsync).toHaveBeenCalledWith(true);
    expect(player.play).not.toHaveBeenCalled();
    await waitFor(() => expect(player.play).toHaveBeenCalled());
  });

  test("Android 12 is asked for Bluetooth access", async () => {
    jest.replaceProperty(Platform, "OS", "android");
    jest.spyOn(Platform, "Version", "get").mockReturnValue(31);
    const request = jest
      .spyOn(PermissionsAndroid, "request")
      .mockResolvedValue("denied");

    await createNativeCallAudio().requestHeadsetAccess();

    expect(request).toHaveBeenCalledWith(
      "android.permission.BLUETOOTH_CONNECT",
    );
  });
});

test("the foreground service's task runs until the service is stopped", async () => {
  const registerTask = jest
    .spyOn(AppRegistry, "registerHeadlessTask")
    .mockImplementation();
  const backgroundCall = createNativeBackgroundCall();
  const onComplete = jest.fn();

  backgroundCall.startService({ title: "Call in progress", usesCamera: true });
  const task = registerTask.mock.lastCall[1]()({}).then(onComplete);
  await new Promise(setImmediate);
  expect(backgroundCallModule.startService).toHaveBeenCalledWith(
    "Call in progress",
    true,
  );
  expect(onComplete).not.toHaveBeenCalled();

  backgroundCall.stopService();
  await task;
  expect(onComplete).toHaveBeenCalled();
});

describe("WebRTC", () => {
  test("closing a camera releases its native stream", async () => {
    const stream = { getTracks: () => [{ kind: "video" }], release: jest.fn() };
    mediaDevices.getUserMedia.mockResolvedValue(stream);

    (await nativeWebRtc.openDevice("backCamera")).close();

    expect(mediaDevices.getUserMedia.mock.lastCall).toMatchObject([
      { video: { facingMode: "environment" } },
    ]);
    expect(stream.release).toHaveBeenCalled();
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

  test("a video view starts picture-in-picture, and leaves its track open", async () => {
    await render(
      <nativeWebRtc.VideoView
        track={{ kind: "video" }}
        allowsPictureInPicture
      />,
    );
    expect(screen.root.props).toMatchObject({
      streamURL: "stream-url",
      iosPIP: { startAutomatically: true },
    });

    await screen.unmount();

    expect(MediaStream.mock.results[0].value.release).toHaveBeenCalledWith(
      false,
    );
  });
});
