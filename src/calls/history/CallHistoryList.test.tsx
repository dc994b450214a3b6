import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { ApiError } from "../../api/ApiError";
import { fakeServer } from "../../testing/fakeServer";
import { createPhoneCall } from "../testing/callFactories";
import { renderCalls } from "../testing/renderCalls";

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

test("a history row shows the cost", async () => {
  const call = createPhoneCall(
    { durationSeconds: 120, costCents: 20 },
    { state: "ended", own: { state: "left", position: 0 } },
  );

  await renderCalls([], [call]);

  expect(await screen.findByText("Mobile · 2 min · $0.20")).toBeOnTheScreen();
});
