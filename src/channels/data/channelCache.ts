import dayjs from "dayjs";

import { queryClient } from "../../api/queryClient";
import type { Schemas } from "../../api/types";
import { getSession } from "../../auth/sessionStore";
import {
  insertCachedPost,
  removeCachedPosts,
  updateCachedPosts,
} from "./postCache";
import { channelKeys, postKeys } from "./queryKeys";
import type { Channel, Post } from "./types";
import { updateCachedQueries } from "./updateCachedQueries";

function isOwned(channel: Channel): boolean {
  return channel.ownerId === getSession().user.id;
}

function isInFeed(channelId: string): boolean {
  const channel = queryClient
    .getQueryData<Channel[]>(channelKeys.followedAndOwned)
    ?.find(({ id }) => id === channelId);
  return channel !== undefined && !channel.isMuted;
}

function updateCachedChannel(
  channelId: string,
  updateChannel: (channel: Channel) => Channel,
) {
  const updateIfMatching = (channel: Channel) =>
    channel.id === channelId ? updateChannel(channel) : channel;
  updateCachedQueries(channelKeys.details, updateIfMatching);
  updateCachedQueries<Channel[]>(channelKeys.lists, (channels) =>
    channels.map(updateIfMatching),
  );
}

export function findCachedChannel(slug: string): Channel | undefined {
  return queryClient
    .getQueriesData<Channel[]>({ queryKey: channelKeys.lists })
    .flatMap(([, channels]) => channels ?? [])
    .find((channel) => channel.slug === slug);
}

export function applyChannelChange(channel: Channel): void {
  const wasInFeed = isInFeed(channel.id);
  updateCachedChannel(channel.id, () => channel);
  updateCachedQueries<Channel[]>(channelKeys.followedAndOwned, (channels) => {
    const otherChannels = channels.filter(({ id }) => id !== channel.id);
    return channel.isFollowing || isOwned(channel)
      ? [channel, ...otherChannels]
      : otherChannels;
  });
  if (isOwned(channel)) {
    updateCachedPosts(
      (post) => post.channelId === channel.id,
      (post) => ({ ...post, channel }),
    );
  }
  if (isInFeed(channel.id) !== wasInFeed) {
    void queryClient.invalidateQueries({ queryKey: postKeys.feed });
  }
}

export function applyChannelDeletion({ id: channelId }: { id: string }): void {
  updateCachedQueries<Channel[]>(channelKeys.lists, (channels) =>
    channels.filter(({ id }) => id !== channelId),
  );
  removeCachedPosts((post) => post.channelId === channelId);
  void queryClient.invalidateQueries({ queryKey: channelKeys.details });
}

export function applyNewPost(post: Post): void {
  insertCachedPost(postKeys.channel(post.channelId), post);
  if (isInFeed(post.channelId)) {
    insertCachedPost(postKeys.feed, post);
  }
  updateCachedChannel(post.channelId, (channel) =>
    dayjs(post.createdAt).isAfter(channel.lastActivityAt)
      ? {
          ...channel,
          lastActivityAt: post.createdAt,
          unreadCount: channel.unreadCount + Number(channel.isFollowing),
        }
      : channel,
  );
}

export function applyPostEdit(post: Post): void {
  // The event is the same for every subscriber, so it lacks this user's like.
  updateCachedPosts(
    ({ id }) => id === post.id,
    ({ isLiked }) => ({ ...post, isLiked }),
  );
}

export function applyPostDeletion(deletion: Schemas["PostDeletion"]): void {
  removeCachedPosts(({ id }) => id === deletion.id);
  updateCachedChannel(deletion.channelId, (channel) =>
    channel.unreadCount > 0 &&
    dayjs(deletion.createdAt).isAfter(channel.lastReadAt)
      ? { ...channel, unreadCount: channel.unreadCount - 1 }
      : channel,
  );
}
