import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { ApiError } from "../api/ApiError";
import { fakeServer } from "../testing/fakeServer";
import {
  createUserProfile,
  serveUserProfiles,
} from "../testing/friendFixtures";
import { pressButton } from "../testing/interactions";
import { renderScreen } from "../testing/renderScreen";
import { ReportSheet } from "./ReportSheet";
import { openReportSheet } from "./reportStore";

async function renderSheet({ response = {}, relationship = "none" } = {}) {
  const author = createUserProfile("Ana", relationship);
  serveUserProfiles([author]);
  fakeServer.onRequest("post", "/reports", response);
  openReportSheet({ type: "post", id: "post-1", authorId: author.id });
  await renderScreen(<ReportSheet />);
}

async function selectReason(name) {
  await fireEvent.press(await screen.findByRole("radio", { name }));
}

const getBlockRequests = () => fakeServer.getRequests("put", "/blocks/{id}");

test("a report needs a reason", async () => {
  await renderSheet();
  await screen.findByRole("switch");

  expect(screen.getByRole("button", { name: "Send report" })).toBeDisabled();
});

test("a report is sent with its reason and blocks nobody", async () => {
  await renderSheet();

  await selectReason(/Spam/);
  await pressButton("Send report");

  expect(await screen.findByText(/Report sent/)).toBeOnTheScreen();
  expect(fakeServer.getRequests("post", "/reports")).toMatchObject([
    { body: { targetType: "post", targetId: "post-1", reason: "spam" } },
  ]);
  expect(getBlockRequests()).toEqual([]);
});

test("the switch also blocks the author", async () => {
  await renderSheet();

  await selectReason(/Abuse/);
  await fireEvent.press(await screen.findByRole("switch"));
  await pressButton("Send report");

  await waitFor(() => expect(getBlockRequests()).toHaveLength(1));
});

test("the author can be blocked without a report", async () => {
  await renderSheet();

  await pressButton("Block without reporting");
  await pressButton("Block");

  await waitFor(() => expect(getBlockRequests()).toHaveLength(1));
  expect(fakeServer.getRequests("post", "/reports")).toEqual([]);
});

test("a failed report shows the error and keeps the reason", async () => {
  await renderSheet({ response: new ApiError("offline", "") });

  await selectReason(/Spam/);
  await pressButton("Send report");

  expect(await screen.findByText(/offline/i)).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: /Spam/ })).toBeChecked();
});

test("the controls are disabled during submission", async () => {
  await renderSheet({ response: () => new Promise(() => undefined) });
  await selectReason(/Spam/);

  await pressButton("Send report");

  await screen.findByRole("button", { name: "Send report", busy: true });
  expect(screen.getByRole("radio", { name: /Abuse/ })).toBeDisabled();
  expect(await screen.findByRole("switch")).toBeDisabled();
  expect(screen.getByLabelText("Block without reporting")).toBeDisabled();
});
