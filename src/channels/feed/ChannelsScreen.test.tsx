import { act, fireEvent, screen } from "@testing-library/react-native";

import { ApiError } from "../../api/ApiError";
import { fakeServer } from "../../testing/fakeServer";
import { pressButton } from "../../testing/interactions";
import { renderScreen } from "../../testing/renderScreen";
import {
  createChannel,
  createPost,
  serveChannel,
} from "../testing/channelFixtures";
import { publishEvent, startChannelSession } from "../testing/channelSession";
import { ChannelsScreen } from "./ChannelsScreen";

const channel = createChannel();
const post = createPost(channel, "The ridge is open");
const offlineError = new ApiError("offline", "No response");
let stopChannelEvents;

async function renderFeed(posts = [post]) {
  serveChannel(channel, posts);
  await renderScreen(<ChannelsScreen />);
  await screen.findByText(post.body);
}

beforeEach(async () => {
  stopChannelEvents = await startChannelSession();
});

afterEach(() => stopChannelEvents());

test("without channels it leads to Discover", async () => {
  serveChannel(channel);
  fakeServer.onRequest("get", "/channels", { items: [], nextCursor: null });
  const { getPathname } = await renderScreen(<ChannelsScreen />);
  await screen.findByText("No channels yet");

  await pressButton("Find channels");

  expect(getPathname()).toBe("/discover");
});

test("a failed feed loads on Retry", async () => {
  serveChannel(channel);
  fakeServer.onRequest("get", "/feed", offlineError);
  await renderScreen(<ChannelsScreen />);
  await screen.findByText("No connection");
  serveChannel(channel, [post]);

  await pressButton("Retry");

  expect(await screen.findByText(post.body)).toBeOnTheScreen();
});

test("a repeated event adds one post and one unread", async () => {
  await renderFeed();
  const newPost = createPost(channel, "Goats ahead");

  await publishEvent("post:new", newPost);
  await publishEvent("post:new", newPost);

  expect(await screen.findAllByText("Goats ahead")).toHaveLength(1);
  expect(screen.getByLabelText("Trail Notes, 1 unread")).toBeOnTheScreen();
});

test("a post that arrives while the list is scrolled waits for a tap", async () => {
  await renderFeed();
  await fireEvent.scroll(screen.getByLabelText("Posts"), {
    nativeEvent: {
      contentOffset: { x: 0, y: 100 },
      contentSize: { width: 400, height: 2000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });

  await publishEvent("post:new", createPost(channel, "Goats ahead"));

  await screen.findByRole("button", { name: "1 new post" });
  expect(screen.queryByText("Goats ahead")).toBeNull();
});

test("deleting the only unread post clears the count", async () => {
  await renderFeed();
  const newPost = createPost(channel, "Goats ahead");
  await publishEvent("post:new", newPost);
  await screen.findByLabelText("Trail Notes, 1 unread");

  await publishEvent("post:deleted", newPost);

  expect(await screen.findByLabelText("Trail Notes")).toBeOnTheScreen();
  expect(screen.queryByText("Goats ahead")).toBeNull();
});

test("an edit keeps the user's like", async () => {
  await renderFeed([{ ...post, isLiked: true, likeCount: 1 }]);

  await publishEvent("post:edited", {
    ...post,
    body: "Closed",
    likeCount: 1,
  });

  await screen.findByText("Closed");
  expect(screen.getByRole("button", { name: "Like, 1 like" })).toBeSelected();
});

test("a failed like is reverted and explained", async () => {
  fakeServer.onRequest("put", "/posts/{post_id}/like", offlineError);
  await renderFeed();

  await pressButton("Like, 0 likes");

  await screen.findByText(/Check your connection/);
  expect(
    await screen.findByRole("button", { name: "Like, 0 likes" }),
  ).not.toBeSelected();
});

test("reconnecting subscribes again and fetches missed posts", async () => {
  await renderFeed();
  await act(() => fakeServer.setReachable(false));
  serveChannel(channel, [createPost(channel, "Missed"), post]);

  await act(() => fakeServer.setReachable(true));

  expect(await screen.findByText("Missed")).toBeOnTheScreen();
  expect(fakeServer.getEvents("channel:subscribe")).toHaveLength(2);
});
