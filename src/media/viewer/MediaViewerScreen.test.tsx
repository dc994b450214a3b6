import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { ApiError } from "../../api/ApiError";
import { startTestSync } from "../../testing/chatFixtures";
import { createTestServices } from "../../testing/createTestServices";
import { FakeConversation } from "../../testing/FakeConversation";
import { fakeServer } from "../../testing/fakeServer";
import { renderScreen } from "../../testing/renderScreen";
import { ConversationScreen } from "../../conversations/detail/ConversationScreen";
import {
  resetDownloadSettings,
  updateDownloadPolicy,
} from "../downloads/downloadSettingsStore";
import { resetFileStatuses } from "../downloads/fileStatusStore";
import { MediaViewerScreen } from "./MediaViewerScreen";

const SHARED_MEDIA_PATH = "/conversations/{conversation_id}/media";

let conversation;

function createPhotoFields(name) {
  return {
    kind: "image",
    body: name,
    mediaKey: name,
    media: {
      mediaKey: name,
      kind: "image",
      fileName: "image.jpg",
      mimeType: "image/jpeg",
      sizeBytes: 2048,
    },
  };
}

/** Opens the second of three photos, which have a text message between them. */
async function openSecondPhoto(relationship = "friend") {
  const services = createTestServices();
  await startTestSync([conversation], services);
  fakeServer.onRequest("get", "/users/{id}", {
    ...conversation.peers[0],
    relationship,
  });
  const result = await renderScreen(
    <ConversationScreen conversationId={conversation.id} />,
    {
      services,
      otherRoutes: { "./media-viewer.tsx": { default: MediaViewerScreen } },
    },
  );
  await screen.findByText(/first/);
  await fireEvent.press(screen.getAllByLabelText("Open Photo")[1]);
  await screen.findByRole("slider");
  return result;
}

function performAction(actionName) {
  return fireEvent(screen.getByRole("slider"), "accessibilityAction", {
    nativeEvent: { actionName },
  });
}

function deleteMessage(sequence) {
  return act(() =>
    fakeServer.publishEvent(
      "message:updated",
      conversation.deleteMessage(sequence, "all"),
    ),
  );
}

beforeEach(() => {
  resetFileStatuses();
  resetDownloadSettings();
  conversation = new FakeConversation({ displayName: "Ana" });
  conversation.addMessage(createPhotoFields("first"));
  conversation.addMessage(createPhotoFields("second"));
  conversation.addMessage({ body: "Nice" });
  conversation.addMessage(createPhotoFields("third"));
  fakeServer.onRequest("get", "/media/{key}", "content");
  fakeServer.onRequest("get", SHARED_MEDIA_PATH, { items: [] });
});

test("the viewer names the sender and shows the caption", async () => {
  await openSecondPhoto();

  expect(screen.getByRole("slider")).toHaveAccessibilityValue({
    text: /^Photo · Ana/,
  });
  expect(screen.getByText("second")).toBeOnTheScreen();
});

test("pressing the failure message repeats the download", async () => {
  fakeServer.onRequest(
    "get",
    "/media/{key}",
    new ApiError("offline", "No response"),
  );
  await openSecondPhoto();
  const failureMessage = await screen.findByText(/Tap to try again/);
  fakeServer.onRequest("get", "/media/{key}", "content");

  await fireEvent.press(failureMessage);

  await waitFor(() => expect(screen.getByLabelText("Share")).toBeEnabled());
});

test.each([
  ["increment", "third"],
  ["decrement", "first"],
])("the %s action shows the %s photo", async (actionName, expectedCaption) => {
  await openSecondPhoto();

  await performAction(actionName);

  expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
  expect(screen.queryByText("second")).toBeNull();
});

test("paging continues into media that only the server has", async () => {
  fakeServer.onRequest("get", SHARED_MEDIA_PATH, {
    items: [
      {
        ...conversation.messages[0],
        ...createPhotoFields("oldest"),
        id: "oldest",
      },
    ],
  });
  await openSecondPhoto();

  await performAction("decrement");
  await performAction("decrement");

  expect(screen.getByText("oldest")).toBeOnTheScreen();
});

test("a photo that the policy refuses is downloaded only if it was the one tapped", async () => {
  updateDownloadPolicy("wifi", { photos: false });
  await openSecondPhoto();

  await performAction("increment");

  expect(
    await screen.findByLabelText("Download Photo, 2 KB"),
  ).toBeOnTheScreen();
  expect(fakeServer.getRequests("get", "/media/{key}")).toHaveLength(1);
});

test("paging downloads nothing from a non-friend", async () => {
  await openSecondPhoto("none");

  await performAction("increment");

  expect(
    await screen.findByLabelText("Download Photo, 2 KB"),
  ).toBeOnTheScreen();
  expect(fakeServer.getRequests("get", "/media/{key}")).toHaveLength(1);
});

test("deleting another photo keeps the current one", async () => {
  await openSecondPhoto();

  await deleteMessage(4);
  await screen.findByText(/deleted/, { includeHiddenElements: true });
  await performAction("increment");

  expect(screen.getByText("second")).toBeOnTheScreen();
});

test("deleting the current photo closes the viewer", async () => {
  const { getPathname } = await openSecondPhoto();

  await deleteMessage(2);

  await waitFor(() => expect(getPathname()).toBe("/subject"));
});
