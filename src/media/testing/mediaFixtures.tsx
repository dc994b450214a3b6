import { ConversationScreen } from "../../conversations/detail/ConversationScreen";
import { startTestSync } from "../../testing/chatFixtures";
import { createTestServices } from "../../testing/createTestServices";
import { FakeConversation } from "../../testing/FakeConversation";
import { fakeServer } from "../../testing/fakeServer";
import { pressButton } from "../../testing/interactions";
import { renderScreen } from "../../testing/renderScreen";
import { resetDownloadSettings } from "../downloads/downloadSettingsStore";
import { resetFileStatuses } from "../downloads/fileStatusStore";
import { MediaViewerScreen } from "../viewer/MediaViewerScreen";

export const PICKED_PHOTO = {
  kind: "image",
  uri: "file:///photo",
  fileName: "image.jpeg",
  mimeType: "image/jpeg",
};
export const PICKED_VIDEO = {
  kind: "video",
  uri: "file:///video",
  fileName: "video.mp4",
  mimeType: "video/mp4",
};
export const PICKED_DOCUMENT = {
  kind: "file",
  uri: "file:///document",
  fileName: "見積書.pdf",
  mimeType: "application/pdf",
};
export const VIDEO = {
  mediaKey: "video",
  kind: "video",
  fileName: "video.mp4",
  mimeType: "video/mp4",
  sizeBytes: 2048,
};
export const DOCUMENT = {
  ...VIDEO,
  mediaKey: "document",
  kind: "file",
  fileName: "見積書.pdf",
  mimeType: "application/pdf",
};

/** Resets the download state, makes `fakeServer` accept transfers, and returns new services. */
export function setUpMediaTest() {
  resetFileStatuses();
  resetDownloadSettings();
  fakeServer.onRequest("get", "/media/{key}", "content");
  fakeServer.onRequest("post", "/media", ({ body }) => ({
    mediaKey: `${body.kind}-key`,
  }));
  return createTestServices();
}

export async function renderMediaConversation(
  services,
  { media = undefined, relationship = "friend" } = {},
) {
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

export async function attachFiles(services, files) {
  services.mediaPicker.pickDocuments.mockResolvedValue(files);
  await renderMediaConversation(services);
  await pressButton("Attach");
  await pressButton("File");
}

export function getDownloadRequests() {
  return [
    ...fakeServer.getRequests("get", "/media/{key}"),
    ...fakeServer.getRequests("get", "/media/{key}/thumbnail"),
  ];
}
