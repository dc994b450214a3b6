import { act, fireEvent, screen } from "@testing-library/react-native";

import { pressAndroidBack } from "../../testing/androidBack";
import { fakeServer } from "../../testing/fakeServer";
import { pressButton } from "../../testing/interactions";
import {
  createActiveCall,
  createCompletedCall,
  createIncomingCall,
} from "../testing/callFactories";
import { renderCalls } from "../testing/renderCalls";
import { publishCall } from "../testing/startTestCalls";

test("answering shows the connected call", async () => {
  await renderCalls([createIncomingCall("Ana")]);
  fakeServer.onEvent("call:answer", createActiveCall("Ana"));

  await pressButton("Answer");

  expect(await screen.findByText("Free call")).toBeOnTheScreen();
});

test("declining closes the overlay", async () => {
  await renderCalls([createIncomingCall("Ana")]);

  await pressButton("Decline");

  expect(screen.queryByText("Incoming voice call")).toBeNull();
  expect(fakeServer.getEvents("call:end")).toHaveLength(1);
});

test("losing the server shows Reconnecting", async () => {
  await renderCalls([createActiveCall("Ana")]);

  await act(() => fakeServer.setReachable(false));

  expect(screen.getByText("Reconnecting")).toBeOnTheScreen();
});

test("the peer's hang-up shows the duration", async () => {
  await renderCalls([createActiveCall("Ana")]);

  await act(() => publishCall(createCompletedCall("Ana")));

  expect(screen.getByText("6:12")).toBeOnTheScreen();
});

test("end and answer replaces the current call", async () => {
  await renderCalls([createActiveCall("Ana"), createIncomingCall("Kenji")]);
  fakeServer.onEvent("call:answer", createActiveCall("Kenji"));

  await pressButton("End and answer");

  expect(await screen.findByRole("img", { name: "Kenji" })).toBeOnTheScreen();
  expect(fakeServer.getEvents("call:end")).toMatchObject([
    { callId: "call-ana" },
  ]);
});

test("without camera access a video call can still be answered by voice", async () => {
  const { permissions, webRtc } = await renderCalls([
    createIncomingCall("Ana", { kind: "app_video" }),
  ]);
  permissions.setStatus("camera", "denied");
  fakeServer.onEvent("call:answer", createActiveCall("Ana"));

  await pressButton("Answer");
  expect(await screen.findByText("Camera access is off")).toBeOnTheScreen();
  await pressButton("Cancel");
  await pressButton("Voice only");

  expect(await screen.findByText("Free call")).toBeOnTheScreen();
  expect(webRtc.openDevice.mock.calls).toEqual([["microphone"]]);
});

describe("a press on the video", () => {
  async function pressVideo() {
    await renderCalls([
      createActiveCall("Ana", { peer: { isCameraOn: true } }),
    ]);
    await fireEvent.press(await screen.findByRole("img", { name: "Ana" }));
  }

  test("hides the controls", async () => {
    await pressVideo();

    expect(screen.queryByRole("button", { name: "End" })).toBeNull();
  });

  test.each([
    ["the video stops", createActiveCall("Ana")],
    ["another call arrives", createIncomingCall("Kenji")],
  ])("lasts until %s", async (_name, call) => {
    await pressVideo();

    await act(() => publishCall(call));

    expect(screen.getByRole("button", { name: "End" })).toBeOnTheScreen();
  });
});

test("Android's picture-in-picture window shows only the peer", async () => {
  const { backgroundCall } = await renderCalls([createActiveCall("Ana")]);

  await act(() => backgroundCall.setPictureInPictureActive(true));

  expect(screen.getByRole("img", { name: "Ana" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "End" })).toBeNull();
});

test("Android back minimizes a call instead of ending it", async () => {
  await renderCalls([createActiveCall("Ana")]);
  await screen.findByRole("button", { name: "End" });

  await pressAndroidBack();

  expect(
    await screen.findByRole("button", { name: "Return to call" }),
  ).toBeOnTheScreen();
});
