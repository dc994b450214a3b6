import { act, screen, waitFor } from "@testing-library/react-native";

import { fakeServer } from "../testing/fakeServer";
import { pressButton } from "../testing/interactions";
import { updateDownloadPolicy } from "./downloads/downloadSettingsStore";
import {
  getDownloadRequests,
  renderMediaConversation,
  setUpMediaTest,
  VIDEO,
} from "./testing/mediaFixtures";

let services;

beforeEach(() => {
  services = setUpMediaTest();
});

test("a video that the policy refuses is not requested", async () => {
  updateDownloadPolicy("wifi", { video: false });

  await renderMediaConversation(services, { media: VIDEO });

  expect(
    await screen.findByLabelText("Download Video, 2 KB"),
  ).toBeOnTheScreen();
  expect(getDownloadRequests()).toEqual([]);
});

test("a refused video downloads when the network allows it", async () => {
  updateDownloadPolicy("wifi", { video: false });
  await renderMediaConversation(services, { media: VIDEO });
  await screen.findByLabelText("Download Video, 2 KB");

  await act(() => services.network.setType("cellular"));

  expect(await screen.findByLabelText("Play video")).toBeOnTheScreen();
});

test("media from a non-friend is not requested", async () => {
  await renderMediaConversation(services, {
    media: VIDEO,
    relationship: "none",
  });

  await screen.findByText("Add friend");

  expect(
    await screen.findByLabelText("Download Video, 2 KB"),
  ).toBeOnTheScreen();
  expect(getDownloadRequests()).toEqual([]);
});

test("the play button opens the viewer", async () => {
  fakeServer.onRequest("get", "/conversations/{conversation_id}/media", {
    items: [],
  });
  const { getPathname } = await renderMediaConversation(services, {
    media: VIDEO,
  });

  await pressButton("Play video");

  await waitFor(() => expect(getPathname()).toBe("/media-viewer"));
});
