import { screen, waitFor } from "@testing-library/react-native";

import { ApiError } from "../../api/ApiError";
import { createTestServices } from "../../testing/createTestServices";
import { fakeServer } from "../../testing/fakeServer";
import { enterText, pressButton } from "../../testing/interactions";
import { renderScreen } from "../../testing/renderScreen";
import { createChannel } from "../testing/channelFixtures";
import { startChannelSession } from "../testing/channelSession";
import { PostEditorScreen } from "./PostEditorScreen";

const channel = createChannel();
const offlineError = new ApiError("offline", "No response");
let stopChannelEvents;

beforeEach(async () => {
  stopChannelEvents = await startChannelSession();
});

afterEach(() => stopChannelEvents());

test("a retried post keeps its id and text", async () => {
  fakeServer.onRequest("post", "/channels/{channel_id}/posts", offlineError);
  const listBodies = () =>
    fakeServer
      .getRequests("post", "/channels/{channel_id}/posts")
      .map(({ body }) => body);
  await renderScreen(<PostEditorScreen channel={channel} />);
  await enterText("Post text", "Hello");
  await pressButton("Post");
  await screen.findByText(/Check your connection/);

  await pressButton("Post");

  const expected = { id: listBodies()[0].id, body: "Hello", mediaKey: null };
  await waitFor(() => expect(listBodies()).toEqual([expected, expected]));
});

test("an uploading photo shows its progress and can be canceled", async () => {
  const services = createTestServices();
  services.mediaPicker.pickFromLibrary.mockResolvedValue([
    {
      kind: "image",
      uri: "file:///photo",
      fileName: "image.jpeg",
      mimeType: "image/jpeg",
    },
  ]);
  const uploadFile = jest
    .spyOn(services.files, "uploadFile")
    .mockReturnValue(new Promise(() => undefined));
  await renderScreen(<PostEditorScreen channel={channel} />, { services });
  await pressButton("Photo or video");
  await pressButton("Photos and videos");
  await screen.findByLabelText("Remove Photo");
  await pressButton("Post");
  await screen.findByText("Uploading 0%");

  await pressButton("Cancel sending");

  expect(uploadFile.mock.lastCall[2].signal.aborted).toBe(true);
});

test("an oversized post names the limit and cannot be sent", async () => {
  await renderScreen(<PostEditorScreen channel={channel} />);

  await enterText("Post text", "x".repeat(8002));

  expect(
    screen.getByText(/up to 8,000 characters. Remove 2/),
  ).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Post" })).toBeDisabled();
});
