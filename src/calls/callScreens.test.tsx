import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { ApiError } from "../api/ApiError";
import { pressAndroidBack } from "../testing/androidBack";
import { fakeServer } from "../testing/fakeServer";
import { renderScreen } from "../testing/renderScreen";
import type { Call } from "./call";
import { CallHistoryList } from "./history/CallHistoryList";
import { CallOverlay } from "./overlay/CallOverlay";
import {
  createActiveCall,
  createCompletedCall,
  createIncomingCall,
  createMissedCall,
  createOutgoingCall,
  createPhoneCall,
} from "./testing/callFactories";
import { publishCall, startTestCalls } from "./testing/startTestCalls";

const MISSED_CALLS = ["1", "2", "3"].map((id) =>
  createMissedCall("Ana", { id }),
);

async function renderCalls(
  calls: Call[] = [],
  history: Call[] | ApiError = MISSED_CALLS,
) {
  fakeServer.onRequest(
    "get",
    "/calls",
    Array.isArray(history) ? { items: history, nextCursor: null } : history,
  );
  const services = await startTestCalls(calls);
  await renderScreen(
    <>
      <CallHistoryList onNewCall={jest.fn()} />
      <CallOverlay />
    </>,
    { services },
  );
  return services;
}

async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole("button", { name }));
}

describe("history", () => {
  test("a grouped row expands to its entries", async () => {
    await renderCalls();

    await fireEvent.press(await screen.findByText("Ana (3) – missed"));

    expect(screen.getAllByText("Missed voice call")).toHaveLength(3);
  });

  test("opening the history clears the missed-call badge", async () => {
    fakeServer.onRequest("get", "/calls/unseen", { count: 3 });

    await renderCalls();

    await waitFor(() =>
      expect(fakeServer.getRequests("delete", "/calls/unseen")).toHaveLength(1),
    );
  });

  test("an empty history offers to call a friend", async () => {
    await renderCalls([], []);

    expect(
      await screen.findByRole("button", { name: "Call a friend" }),
    ).toBeOnTheScreen();
  });

  test("a failed request offers a retry", async () => {
    await renderCalls([], new ApiError("server_busy", "Lock timeout"));

    expect(
      await screen.findByRole("button", { name: "Retry" }),
    ).toBeOnTheScreen();
  });
});

describe("dialing", () => {
  test("calling back shows the outgoing screen", async () => {
    await renderCalls();
    fakeServer.onEvent("call:invite", createOutgoingCall("Ana"));

    await pressButton("Call Ana");

    expect(await screen.findByText("Calling…")).toBeOnTheScreen();
    expect(fakeServer.getEvents("call:invite")).toMatchObject([
      { calleeId: "user-ana" },
    ]);
  });

  test("a busy callee is reported", async () => {
    await renderCalls();
    fakeServer.onEvent(
      "call:invite",
      createOutgoingCall("Ana", { own: { state: "busy" } }),
    );

    await pressButton("Call Ana");

    expect(await screen.findByText("Busy")).toBeOnTheScreen();
  });

  test.each([
    ["declined", "Declined"],
    ["unanswered", "No answer"],
    ["failed", "Call failed"],
  ])("a call that ends as %s says why", async (state, expectedText) => {
    await renderCalls([createOutgoingCall("Ana")]);

    await act(() => publishCall(createOutgoingCall("Ana", { own: { state } })));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("a refused invitation shows the reason", async () => {
    await renderCalls();
    fakeServer.onEvent(
      "call:invite",
      new ApiError("recipient_unavailable", "Blocked"),
    );

    await pressButton("Call Ana");

    expect(
      await screen.findByText("This person is unavailable."),
    ).toBeOnTheScreen();
    expect(screen.queryByText("Calling…")).toBeNull();
  });

  test("a denied microphone blocks the call and links to the settings", async () => {
    const { permissions } = await renderCalls();
    permissions.setStatus("microphone", "denied");

    await pressButton("Call Ana");
    await pressButton("Open settings");

    await waitFor(() => expect(permissions.openSettings).toHaveBeenCalled());
    expect(fakeServer.getEvents("call:invite")).toEqual([]);
  });

  test("no call starts offline", async () => {
    await renderCalls();
    await screen.findByText("Ana (3) – missed");
    await act(() => fakeServer.setReachable(false));

    await pressButton("Call Ana");

    expect(
      await screen.findByText("Offline. Calls need a connection."),
    ).toBeOnTheScreen();
  });
});

describe("in a call", () => {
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
});

describe("video", () => {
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

  test("Android's picture-in-picture window shows only the peer", async () => {
    const { backgroundCall } = await renderCalls([createActiveCall("Ana")]);

    await act(() => backgroundCall.setPictureInPictureActive(true));

    expect(screen.getByRole("img", { name: "Ana" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "End" })).toBeNull();
  });
});

describe("phone calls", () => {
  const ENDED = { state: "ended", own: { state: "left", position: 0 } };
  const CUT_OFF_LEG = {
    durationSeconds: 120,
    costCents: 20,
    cutoffCode: "insufficient_credit",
  };

  test("the running cost and the minutes left are shown", async () => {
    await renderCalls([createPhoneCall({ maxDurationSeconds: 600 })]);

    expect(screen.getByText("$0.10 so far")).toBeOnTheScreen();
    expect(screen.getByText("9 min left")).toBeOnTheScreen();
  });

  test("the last minute offers a top-up", async () => {
    fakeServer.onRequest("get", "/credit", { balanceCents: 25 });

    await renderCalls([
      createPhoneCall({ durationSeconds: 61, costCents: 20 }),
    ]);

    expect(screen.getByText(/^Call ends in 0:/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Top up" })).toBeOnTheScreen();
  });

  test("the last minute of a daily limit says so", async () => {
    fakeServer.onRequest("get", "/credit", { balanceCents: 900 });

    await renderCalls([
      createPhoneCall({ durationSeconds: 61, costCents: 20 }),
    ]);

    expect(
      await screen.findByText("You are reaching today’s limit"),
    ).toBeOnTheScreen();
  });

  test("the keypad sends tones", async () => {
    await renderCalls([createPhoneCall()]);

    await pressButton("Keypad");
    await pressButton("5");

    expect(fakeServer.getEvents("call:tone")).toMatchObject([{ digit: "5" }]);
  });

  test("the summary gives the reason, the duration and the cost", async () => {
    await renderCalls([createPhoneCall()]);

    await act(() => publishCall(createPhoneCall(CUT_OFF_LEG, ENDED)));

    expect(screen.getByText("Your credit ran out")).toBeOnTheScreen();
    expect(screen.getByText("2:00 · $0.20")).toBeOnTheScreen();
  });

  test("a history row shows the cost", async () => {
    await renderCalls([], [createPhoneCall(CUT_OFF_LEG, ENDED)]);

    expect(await screen.findByText("Mobile · 2 min · $0.20")).toBeOnTheScreen();
  });
});

test("Android back minimizes a call instead of ending it", async () => {
  await renderCalls([createActiveCall("Ana")]);
  await screen.findByRole("button", { name: "End" });

  await pressAndroidBack();

  expect(
    await screen.findByRole("button", { name: "Return to call" }),
  ).toBeOnTheScreen();
});
