import { act, screen, waitFor } from "@testing-library/react-native";

import { useCallStore } from "../../calls/callStore";
import { fakeServer } from "../../testing/fakeServer";
import { pressButton } from "../../testing/interactions";
import {
  seekNote,
  useNotePlaybackStore,
} from "../../voiceNotes/playback/playback";
import {
  renderMediaConversation,
  setUpMediaTest,
  VIDEO,
} from "../testing/mediaFixtures";

let services;

beforeEach(() => {
  services = setUpMediaTest();
  useCallStore.setState(useCallStore.getInitialState());
  fakeServer.onRequest("get", "/conversations/{conversation_id}/media", {
    items: [],
  });
});

test("a video stops the current voice note", async () => {
  await renderMediaConversation(services, { media: VIDEO });
  await act(() => seekNote("note", 1000));

  await pressButton("Play video");

  await waitFor(() =>
    expect(useNotePlaybackStore.getState().noteId).toBeNull(),
  );
});

test("a call stops a playing video", async () => {
  await renderMediaConversation(services, { media: VIDEO });
  await pressButton("Play video");
  await screen.findByRole("slider", { name: "Video" });

  await act(() => useCallStore.setState({ pendingCall: { id: "call" } }));

  expect(
    screen.getByText("This video will play after your call."),
  ).toBeOnTheScreen();
});
