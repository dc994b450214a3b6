import { act, screen, waitFor } from "@testing-library/react-native";

import { startTestSync } from "../testing/chatFixtures";
import { FakeConversation } from "../testing/FakeConversation";
import { fakeServer } from "../testing/fakeServer";
import { renderScreen } from "../testing/renderScreen";
import { SharedMediaList } from "./shared/SharedMediaList";
import { startMedia } from "./startMedia";
import {
  DOCUMENT,
  PICKED_DOCUMENT,
  setUpMediaTest,
} from "./testing/mediaFixtures";

let services;

beforeEach(() => {
  services = setUpMediaTest();
});

test("the file of a message deleted for all leaves the cache", async () => {
  const conversation = new FakeConversation();
  const message = conversation.addMessage({
    kind: "file",
    media: DOCUMENT,
    mediaKey: DOCUMENT.mediaKey,
  });
  await services.files.cache.copyFile(PICKED_DOCUMENT, DOCUMENT.mediaKey);
  await startTestSync([conversation], services);
  const stopMedia = startMedia(services);

  fakeServer.publishEvent(
    "message:updated",
    conversation.deleteMessage(message.sequence, "all"),
  );

  await waitFor(async () =>
    expect(await services.files.cache.findFile(DOCUMENT.mediaKey)).toBeNull(),
  );
  stopMedia();
});

test("a message deleted for all leaves the shared files", async () => {
  const conversation = new FakeConversation();
  const message = conversation.addMessage({
    kind: "file",
    media: DOCUMENT,
    mediaKey: DOCUMENT.mediaKey,
  });
  const path = "/conversations/{conversation_id}/media";
  await startTestSync([conversation], services);
  const stopMedia = startMedia(services);
  fakeServer.onRequest("get", path, { items: [message] });
  await renderScreen(
    <SharedMediaList conversationId={conversation.id} category="files" />,
    { services },
  );
  await screen.findByText(DOCUMENT.fileName);
  fakeServer.onRequest("get", path, { items: [] });

  await act(() =>
    fakeServer.publishEvent(
      "message:updated",
      conversation.deleteMessage(message.sequence, "all"),
    ),
  );

  expect(await screen.findByText("No files yet")).toBeOnTheScreen();
  stopMedia();
});
