import { act, screen, waitFor } from "@testing-library/react-native";

import { ApiError } from "../../api/ApiError";
import { fakeServer } from "../../testing/fakeServer";
import { pressButton } from "../../testing/interactions";
import { createOutgoingCall } from "../testing/callFactories";
import { renderCalls } from "../testing/renderCalls";
import { publishCall } from "../testing/startTestCalls";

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

test("a call that is minimized before its acknowledgement stays minimized", async () => {
  await renderCalls();
  const acknowledgement = Promise.withResolvers();
  fakeServer.onEvent("call:invite", () => acknowledgement.promise);
  await pressButton("Call Ana");

  await pressButton("Minimise call");
  await screen.findByRole("button", { name: "Return to call" });
  const [{ callId }] = fakeServer.getEvents("call:invite");
  await act(async () =>
    acknowledgement.resolve(createOutgoingCall("Ana", { id: callId })),
  );

  expect(
    screen.getByRole("button", { name: "Return to call" }),
  ).toBeOnTheScreen();
});

test("a minimized call that nobody answers says so", async () => {
  await renderCalls([createOutgoingCall("Ana")]);
  await pressButton("Minimise call");

  await act(() =>
    publishCall(createOutgoingCall("Ana", { own: { state: "unanswered" } })),
  );

  expect(screen.getByText("No answer")).toBeOnTheScreen();
});

test("calling someone who is already in the call returns to it", async () => {
  await renderCalls([createOutgoingCall("Ana")]);
  await pressButton("Minimise call");

  await pressButton("Call Ana");

  expect(await screen.findByText("Calling…")).toBeOnTheScreen();
  expect(fakeServer.getEvents("call:invite")).toEqual([]);
});
