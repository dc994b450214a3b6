import { act, screen, waitFor } from "@testing-library/react-native";

import { useCallStore } from "../calls/callStore";
import { ConversationScreen } from "../conversations/detail/ConversationScreen";
import { startTestSync } from "../testing/chatFixtures";
import { createTestServices } from "../testing/createTestServices";
import { FakeConversation } from "../testing/FakeConversation";
import { fakeServer } from "../testing/fakeServer";
import { enterText, pressButton } from "../testing/interactions";
import { renderScreen } from "../testing/renderScreen";
import {
  seekNote,
  useNotePlaybackStore,
} from "../voiceNotes/playback/playback";
import {
  resetDownloadSettings,
  updateDownloadPolicy,
} from "./downloads/downloadSettingsStore";
import { resetFileStatuses } from "./downloads/fileStatusStore";
import { SharedMediaList } from "./shared/SharedMediaList";
import { startMedia } from "./startMedia";
import { MediaViewerScreen } from "./viewer/MediaViewerScreen";

const PICKED_PHOTO = {
  kind: "image",
  uri: "file:///photo",
  fileName: "image.jpeg",
  mimeType: "image/jpeg",
};
const PICKED_VIDEO = {
  kind: "video",
  uri: "file:///video",
  fileName: "video.mp4",
  mimeType: "video/mp4",
};
const PICKED_DOCUMENT = {
  kind: "file",
  uri: "file:///document",
  fileName: "見積書.pdf",
  mimeType: "application/pdf",
};
const VIDEO = {
  mediaKey: "video",
  kind: "video",
  fileName: "video.mp4",
  mimeType: "video/mp4",
  sizeBytes: 2048,
};
const DOCUMENT = {
  ...VIDEO,
  mediaKey: "document",
  kind: "file",
  fileName: "見積書.pdf",
  mimeType: "application/pdf",
};

let services;

async function renderConversation({
  media = undefined,
  relationship = "friend",
} = {}) {
  const conversation = new FakeConversation();
  conversation.addMessage(media && { kind: media.kind, body: null, media });
  await startTestSync([conversation], services);
  fakeServer.onRequest("get", "/users/{id}", {
    ...conversation.peers[0],
    relationship,
  });
  return renderScreen(<ConversationScreen conversationId={conversation.id} />, {
    services,
    otherRoutes: { "./media-viewer.tsx": { default: MediaViewerScreen } },
  });
}

async function attachFiles(files) {
  services.mediaPicker.pickDocuments.mockResolvedValue(files);
  await renderConversation();
  await pressButton("Attach");
  await pressButton("File");
}

function getDownloadRequests() {
  return [
    ...fakeServer.getRequests("get", "/media/{key}"),
    ...fakeServer.getRequests("get", "/media/{key}/thumbnail"),
  ];
}

beforeEach(() => {
  services = createTestServices();
  resetFileStatuses();
  resetDownloadSettings();
  useCallStore.setState(useCallStore.getInitialState());
  fakeServer.onRequest("get", "/media/{key}", "content");
  fakeServer.onRequest("post", "/media", ({ body }) => ({
    mediaKey: `${body.kind}-key`,
  }));
});

describe("sending", () => {
  test("sends attachments in order, with the caption on the last", async () => {
    await attachFiles([PICKED_PHOTO, PICKED_DOCUMENT]);
    await enterText("Add a caption", "Here you go");

    await pressButton("Send");

    await waitFor(() =>
      expect(fakeServer.getEvents("message:send")).toMatchObject([
        { kind: "image", mediaKey: "image-key", body: null },
        { kind: "file", mediaKey: "file-key", body: "Here you go" },
      ]),
    );
  });

  test("a removed attachment leaves the composer", async () => {
    await attachFiles([PICKED_DOCUMENT]);

    await pressButton("Remove 見積書.pdf");

    expect(screen.queryByText("見積書.pdf")).toBeNull();
  });

  test("an unsent video gets a thumbnail from its outbox file", async () => {
    jest
      .spyOn(services.files, "uploadFile")
      .mockReturnValue(new Promise(() => undefined));
    await attachFiles([PICKED_VIDEO]);

    await pressButton("Send");

    await waitFor(() =>
      expect(services.files.createVideoThumbnail).toHaveBeenCalledWith(
        expect.stringContaining("/outbox/"),
      ),
    );
  });

  test("removing a staged video deletes its thumbnail", async () => {
    await attachFiles([PICKED_VIDEO]);

    await pressButton("Remove Video");

    await waitFor(() =>
      expect(services.files.deleteTemporaryFile).toHaveBeenCalledWith(
        "file:///video.jpg",
      ),
    );
  });

  test("stages ten files and names the limit", async () => {
    await attachFiles(
      Array.from({ length: 11 }, (_value, index) => ({
        ...PICKED_PHOTO,
        uri: `file:///${index}`,
      })),
    );

    expect(
      await screen.findByText("You can attach up to 10 at a time."),
    ).toBeOnTheScreen();
    expect(screen.getAllByLabelText("Remove Photo")).toHaveLength(10);
  });

  test("refuses an oversized file and keeps the others", async () => {
    services.files.getFileSizeBytes.mockResolvedValueOnce(101 * 1024 ** 2);

    await attachFiles([PICKED_DOCUMENT, PICKED_PHOTO]);

    expect(
      await screen.findByText("Files can be up to 100 MB."),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Remove/)).toHaveAccessibleName(
      "Remove Photo",
    );
  });

  test("a full disk keeps the attachment and its caption", async () => {
    jest
      .spyOn(services.files.outbox, "moveFile")
      .mockRejectedValue(new Error("disk full"));
    await attachFiles([PICKED_PHOTO]);
    await enterText("Add a caption", "Look");

    await pressButton("Send");

    expect(await screen.findByLabelText("Add a caption")).toHaveDisplayValue(
      "Look",
    );
  });

  test("a failed upload is sent after Retry", async () => {
    services.files.uploadFile = jest
      .fn(services.files.uploadFile)
      .mockResolvedValueOnce({
        status: 400,
        data: '{"error":{"code":"invalid_media"}}',
      });
    await attachFiles([PICKED_PHOTO]);
    await pressButton("Send");

    await pressButton("Retry");

    await waitFor(() =>
      expect(fakeServer.getEvents("message:send")).toHaveLength(1),
    );
  });

  test("canceling an upload aborts it and removes its message", async () => {
    const uploadFile = jest
      .spyOn(services.files, "uploadFile")
      .mockReturnValue(new Promise(() => undefined));
    await attachFiles([PICKED_PHOTO]);
    await pressButton("Send");
    await waitFor(() => expect(uploadFile).toHaveBeenCalled());

    await pressButton("Cancel sending");

    expect(uploadFile.mock.lastCall[2].signal.aborted).toBe(true);
    expect(screen.queryByLabelText("Open Photo")).toBeNull();
  });

  test("a denied camera offers the settings", async () => {
    services.permissions.setStatus("camera", "denied");
    await renderConversation();
    await pressButton("Attach");

    await pressButton("Take a photo");
    await pressButton("Open settings");

    expect(services.permissions.openSettings).toHaveBeenCalled();
    expect(services.mediaPicker.captureWithCamera).not.toHaveBeenCalled();
  });
});

describe("receiving", () => {
  test("a video that the policy refuses is not requested", async () => {
    updateDownloadPolicy("wifi", { video: false });

    await renderConversation({ media: VIDEO });

    expect(
      await screen.findByLabelText("Download Video, 2 KB"),
    ).toBeOnTheScreen();
    expect(getDownloadRequests()).toEqual([]);
  });

  test("a refused video downloads when the network allows it", async () => {
    updateDownloadPolicy("wifi", { video: false });
    await renderConversation({ media: VIDEO });
    await screen.findByLabelText("Download Video, 2 KB");

    await act(() => services.network.setType("cellular"));

    expect(await screen.findByLabelText("Play video")).toBeOnTheScreen();
  });

  test("media from a non-friend is not requested", async () => {
    await renderConversation({ media: VIDEO, relationship: "none" });

    await screen.findByText("Add friend");

    expect(
      await screen.findByLabelText("Download Video, 2 KB"),
    ).toBeOnTheScreen();
    expect(getDownloadRequests()).toEqual([]);
  });

  test("a cached file opens with its own name and without a request", async () => {
    await services.files.cache.copyFile(PICKED_DOCUMENT, DOCUMENT.mediaKey);
    await renderConversation({ media: DOCUMENT });

    await pressButton("Open 見積書.pdf");

    expect(services.files.openFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: "見積書.pdf" }),
    );
    expect(getDownloadRequests()).toEqual([]);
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

  test("a failed download can be repeated", async () => {
    jest
      .spyOn(services.files, "downloadFile")
      .mockResolvedValueOnce({ status: 500, data: "" });
    await renderConversation({ media: DOCUMENT });

    await pressButton("Download 見積書.pdf again, 2 KB");

    expect(await screen.findByLabelText("Open 見積書.pdf")).toBeOnTheScreen();
  });
});

describe("video playback", () => {
  beforeEach(() => {
    fakeServer.onRequest("get", "/conversations/{conversation_id}/media", {
      items: [],
    });
  });

  test("the play button opens the viewer", async () => {
    const { getPathname } = await renderConversation({ media: VIDEO });

    await pressButton("Play video");

    await waitFor(() => expect(getPathname()).toBe("/media-viewer"));
  });

  test("a video stops the current voice note", async () => {
    await renderConversation({ media: VIDEO });
    await act(() => seekNote("note", 1000));

    await pressButton("Play video");

    await waitFor(() =>
      expect(useNotePlaybackStore.getState().noteId).toBeNull(),
    );
  });

  test("a call stops a playing video", async () => {
    await renderConversation({ media: VIDEO });
    await pressButton("Play video");
    await screen.findByRole("slider", { name: "Video" });

    await act(() => useCallStore.setState({ pendingCall: { id: "call" } }));

    expect(
      screen.getByText("This video will play after your call."),
    ).toBeOnTheScreen();
  });
});
