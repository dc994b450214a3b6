import { act, screen } from "@testing-library/react-native";

import { useBuyCreditStore } from "../../credit/purchase/buyCreditStore";
import { fakeServer } from "../../testing/fakeServer";
import { pressButton } from "../../testing/interactions";
import { createPhoneCall } from "../testing/callFactories";
import { renderCalls } from "../testing/renderCalls";
import { publishCall } from "../testing/startTestCalls";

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

  await renderCalls([createPhoneCall({ durationSeconds: 61, costCents: 20 })]);

  expect(screen.getByText(/^Call ends in 0:/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Top up" })).toBeOnTheScreen();
});

test("a top-up is offered before the last minute is charged", async () => {
  fakeServer.onRequest("get", "/credit", { balanceCents: 25 });

  await renderCalls([createPhoneCall({ durationSeconds: 60, costCents: 10 })]);

  expect(screen.getByRole("button", { name: "Top up" })).toBeOnTheScreen();
});

test("the last minute of a daily limit says so", async () => {
  fakeServer.onRequest("get", "/credit", { balanceCents: 900 });

  await renderCalls([createPhoneCall({ durationSeconds: 61, costCents: 20 })]);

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

test("running out of credit leads to Buy credit", async () => {
  await renderCalls([createPhoneCall()]);
  await act(() => publishCall(createPhoneCall(CUT_OFF_LEG, ENDED)));

  await pressButton("Buy credit");

  expect(useBuyCreditStore.getState().isOpen).toBe(true);
  expect(screen.queryByText("Your credit ran out")).toBeNull();
});
