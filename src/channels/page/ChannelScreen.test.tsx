import { screen, waitFor } from "@testing-library/react-native";

import { ApiError } from "../../api/ApiError";
import { queryClient } from "../../api/queryClient";
import { getSession } from "../../auth/sessionStore";
import { fakeServer } from "../../testing/fakeServer";
import { pressButton } from "../../testing/interactions";
import { renderScreen } from "../../testing/renderScreen";
import { ChannelLoader } from "../ChannelLoader";
import { channelKeys, postKeys } from "../data/queryKeys";
import {
  createChannel,
  createPost,
  serveChannel,
} from "../testing/channelFixtures";
import { publishEvent, startChannelSession } from "../testing/channelSession";
import { ChannelScreen } from "./ChannelScreen";

const channel = createChannel();
const post = createPost(channel, "The ridge is open");
let stopChannelEvents;

function renderChannelPage() {
  return renderScreen(<ChannelLoader screen={ChannelScreen} />, {
    params: { slug: channel.slug },
  });
}

beforeEach(async () => {
  stopChannelEvents = await startChannelSession();
});

afterEach(() => stopChannelEvents());

test("it marks the newest post as read", async () => {
  const handleRequest = jest.fn(() => channel);
  serveChannel({ ...channel, unreadCount: 1 }, [post]);
  fakeServer.onRequest("patch", "/channels/{channel_id}/follow", handleRequest);

  await renderChannelPage();

  await waitFor(() =>
    expect(handleRequest).toHaveBeenCalledWith(
      expect.objectContaining({ body: { lastReadAt: post.createdAt } }),
    ),
  );
});

test("offline, it shows the posts of the cached feed", async () => {
  queryClient.setQueryData(channelKeys.followedAndOwned, [channel]);
  queryClient.setQueryData(postKeys.feed, {
    pages: [{ items: [post] }],
    pageParams: [null],
  });
  fakeServer.setReachable(false);

  await renderChannelPage();

  await screen.findByText("Offline");
  expect(screen.getByText(post.body)).toBeOnTheScreen();
});

test("a channel that is deleted while it is open says so", async () => {
  serveChannel(channel, [post]);
  await renderChannelPage();
  await screen.findByText(post.body);
  fakeServer.onRequest(
    "get",
    "/channels/by-slug/{slug}",
    new ApiError("not_found", "Deleted"),
  );

  await publishEvent("channel:deleted", { id: channel.id });

  expect(
    await screen.findByText("This channel doesn’t exist"),
  ).toBeOnTheScreen();
});

test("the owner deletes a post after confirmation", async () => {
  const ownChannel = { ...channel, ownerId: getSession().user.id };
  serveChannel(ownChannel, [createPost(ownChannel, "Typo")]);
  fakeServer.onRequest("delete", "/posts/{post_id}", {});
  await renderChannelPage();

  await pressButton("Post options");
  await pressButton("Delete post");
  await pressButton("Delete");

  expect(await screen.findByText("No posts yet")).toBeOnTheScreen();
});
