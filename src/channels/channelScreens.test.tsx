import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { ApiError } from "../api/ApiError";
import { queryClient } from "../api/queryClient";
import { getSession } from "../auth/sessionStore";
import { createTestServices } from "../testing/createTestServices";
import { fakeServer } from "../testing/fakeServer";
import { enterText, pressButton } from "../testing/interactions";
import { renderScreen } from "../testing/renderScreen";
import { startTestSession } from "../testing/startTestSession";
import { ChannelLoader } from "./ChannelLoader";
import { channelKeys, postKeys } from "./data/queryKeys";
import { startChannelEvents } from "./data/startChannelEvents";
import { ChannelsScreen } from "./feed/ChannelsScreen";
import { ChannelFormScreen } from "./forms/ChannelFormScreen";
import { PostEditorScreen } from "./forms/PostEditorScreen";
import { ChannelScreen } from "./page/ChannelScreen";
import {
  createChannel,
  createPost,
  serveChannel,
} from "./testing/channelFixtures";

const channel = createChannel();
const post = createPost(channel, "The ridge is open");
const offlineError = new ApiError("offline", "No response");
let stopChannelEvents;

function publishEvent(name, payload) {
  return act(() => fakeServer.publishEvent(name, payload));
}

async function renderFeed(posts = [post]) {
  serveChannel(channel, posts);
  await renderScreen(<ChannelsScreen />);
  await screen.findByText(post.body);
}

function renderChannelPage() {
  return renderScreen(<ChannelLoader screen={ChannelScreen} />, {
    params: { slug: channel.slug },
  });
}

beforeEach(async () => {
  await startTestSession(createTestServices());
  fakeServer.onEvent("channel:subscribe", {});
  fakeServer.connectClient();
  stopChannelEvents = startChannelEvents();
});

afterEach(() => stopChannelEvents());

describe("the Channels tab", () => {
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
});

describe("the channel page", () => {
  test("it marks the newest post as read", async () => {
    const handleRequest = jest.fn(() => channel);
    serveChannel({ ...channel, unreadCount: 1 }, [post]);
    fakeServer.onRequest(
      "patch",
      "/channels/{channel_id}/follow",
      handleRequest,
    );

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
});

describe("the forms", () => {
  test("a taken slug is reported as it is typed", async () => {
    fakeServer.onRequest("get", "/channels/slug-availability", {
      isAvailable: false,
    });
    await renderScreen(<ChannelFormScreen />);

    await enterText("Link", "news");

    expect(
      await screen.findByText("Another channel already has this link."),
    ).toBeOnTheScreen();
  });

  test("a slug that is claimed during submission is reported beside its field", async () => {
    fakeServer.onRequest("get", "/channels/slug-availability", {
      isAvailable: true,
    });
    fakeServer.onRequest(
      "post",
      "/channels",
      new ApiError("slug_taken", "Taken"),
    );
    await renderScreen(<ChannelFormScreen />);
    await enterText("Name", "My News");

    await pressButton("Create channel");

    expect(
      await screen.findByText("Another channel already has this link."),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText("Link")).toHaveDisplayValue("my_news");
  });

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
});
