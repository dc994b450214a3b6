import { randomUUID } from "node:crypto";

import { fakeServer } from "../../testing/fakeServer";
import type { Channel, Post } from "../data/types";

const START_TIME = "2026-01-01T00:00:00Z";
let postCount = 0;

export function createChannel(overrides: Partial<Channel> = {}): Channel {
  return {
    id: randomUUID(),
    ownerId: randomUUID(),
    name: "Trail Notes",
    slug: "trail_notes",
    description: "",
    avatarUrl: null,
    followerCount: 1,
    isFollowing: true,
    isMuted: false,
    unreadCount: 0,
    lastReadAt: START_TIME,
    lastActivityAt: START_TIME,
    createdAt: START_TIME,
    ...overrides,
  };
}

/** Each post is one second newer than the previous one. */
export function createPost(
  channel: Channel,
  body: string,
  overrides: Partial<Post> = {},
): Post {
  postCount += 1;
  return {
    id: randomUUID(),
    channelId: channel.id,
    channel,
    body,
    mediaKey: null,
    media: null,
    likeCount: 0,
    isLiked: false,
    createdAt: new Date(
      Date.parse(START_TIME) + 1000 * postCount,
    ).toISOString(),
    editedAt: null,
    ...overrides,
  };
}

export function serveChannel(channel: Channel, posts: Post[] = []): void {
  const postPage = { items: posts, nextCursor: null };
  fakeServer.onRequest("get", "/channels", {
    items: [channel],
    nextCursor: null,
  });
  fakeServer.onRequest("get", "/channels/by-slug/{slug}", channel);
  fakeServer.onRequest("get", "/channels/{channel_id}/posts", postPage);
  fakeServer.onRequest("get", "/feed", postPage);
}
