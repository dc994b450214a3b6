import { setImmediate as flushPromises } from "node:timers/promises";

import { createAudioPlayer, setIsAudioActiveAsync } from "expo-audio";
import { NativeModules, PermissionsAndroid, Platform } from "react-native";

import { createNativeCallAudio } from "./createNativeCallAudio";

// The library's JavaScript runs, so the assertions are about what reaches native code.
jest.mock("react-native-incall-manager", () => {
  const methods = [
    "setForceSpeakerphoneOn",
    "start",
    "startProximitySensor",
    "startRingtoneWithVibration",
    "stopProximitySensor",
    "stopRingback",
  ];
  jest.requireActual("react-native").NativeModules.InCallManager =
    Object.fromEntries(methods.map((name) => [name, jest.fn()]));
  return jest.requireActual("react-native-incall-manager");
});
jest.mock("expo-audio", () => ({
  setIsAudioActiveAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => mockPlayer),
}));

const mockPlayer = {
  play: jest.fn(),
  pause: jest.fn(),
  seekTo: jest.fn(),
  remove: jest.fn(),
};

afterEach(() => {
  jest.restoreAllMocks();
});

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

test("the speaker turns the proximity sensor off on iOS", () => {
  const callAudio = createNativeCallAudio();
  callAudio.startSession({ isVideo: false });

  callAudio.setSpeakerOn(true);

  expect(NativeModules.InCallManager.stopProximitySensor).toHaveBeenCalled();
});

test("stopping the ringback on iOS keeps the call's audio session", async () => {
  const callAudio = createNativeCallAudio();
  callAudio.startRingback();
  await flushPromises();

  callAudio.stopRingback();

  expect(createAudioPlayer).toHaveBeenCalledWith(expect.anything(), {
    keepAudioSessionActive: true,
  });
  expect(mockPlayer.pause).toHaveBeenCalled();
  expect(mockPlayer.remove).not.toHaveBeenCalled();
});

test("a call on iOS retains the audio session with a paused player", () => {
  createNativeCallAudio().startSession({ isVideo: false });

  expect(mockPlayer.play).toHaveBeenCalledTimes(1);
  expect(mockPlayer.pause).toHaveBeenCalledTimes(1);
});

test("a ringback that is stopped while it starts does not play", async () => {
  const callAudio = createNativeCallAudio();

  callAudio.startRingback();
  callAudio.stopRingback();
  await flushPromises();

  expect(mockPlayer.play).not.toHaveBeenCalled();
});

test("an alert first enables the audio that a voice note disabled", async () => {
  createNativeCallAudio().playAlert();

  expect(setIsAudioActiveAsync).toHaveBeenCalledWith(true);
  expect(mockPlayer.play).not.toHaveBeenCalled();
  await flushPromises();
  expect(mockPlayer.play).toHaveBeenCalled();
});

test("Android vibrates through the ringtone, which obeys silent mode", () => {
  jest.replaceProperty(Platform, "OS", "android");

  createNativeCallAudio().startRingtone();

  expect(
    NativeModules.InCallManager.startRingtoneWithVibration,
  ).toHaveBeenCalledWith("_DEFAULT_", -1, expect.any(Array));
});

test("Android 12 is asked for Bluetooth access", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(Platform, "Version", "get").mockReturnValue(31);
  const request = jest
    .spyOn(PermissionsAndroid, "request")
    .mockResolvedValue("denied");

  await createNativeCallAudio().requestHeadsetAccess();

  expect(request).toHaveBeenCalledWith("android.permission.BLUETOOTH_CONNECT");
});
