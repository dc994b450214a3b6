import { requestApi } from "../../api/client";
import type { Schemas } from "../../api/types";
import { applyChannelChange, applyChannelDeletion, applyNewPost, applyPostDeletion } from "./channelCache";
import { replaceCachedPost } from "./postCache";
import type { Channel, Post } from "./types";

/** Creates a channel, or updates the one with `channelId`. */
export async function saveChannel(channelId: string | undefined, body: Schemas["CreateChannelRequest"]): Promise<Channel> {
  const channel = await (channelId
    ? requestApi("patch", "/channels/{channelId}", { path: { channelId }, body })
    : requestApi("post", "/channels", { body }));
  applyChannelChange(channel);
  return channel;
}

export async function deleteChannel(channelId: string): Promise<void> {
  await requestApi("delete", "/channels/{channelId}", { path: { channelId } });
  applyChannelDeletion({ id: channelId });
}

export async function setFollowing(channelId: string, isFollowing: boolean): Promise<void> {
  const method = isFollowing ? "put" : "delete";
  applyChannelChange(await requestApi(method, "/channels/{channelId}/follow", { path: { channelId } }));
}

export async function updateFollow(channelId: string, body: Schemas["UpdateFollowRequest"]): Promise<void> {
  applyChannelChange(await requestApi("patch", "/channels/{channelId}/follow", { path: { channelId }, body }));
}

export async function createPost(channelId: string, body: Schemas["CreatePostRequest"]): Promise<Post> {
  const post = await requestApi("post", "/channels/{channelId}/posts", { path: { channelId }, body });
  applyNewPost(post);
  return post;
}

export async function updatePost(postId: string, body: Schemas["UpdatePostRequest"]): Promise<void> {
  replaceCachedPost(await requestApi("put", "/posts/{postId}", { path: { postId }, body }));
}

export async function deletePost(post: Post): Promise<void> {
  await requestApi("delete", "/posts/{postId}", { path: { postId: post.id } });
  applyPostDeletion(post);
}

export async function setPostLiked(postId: string, isLiked: boolean): Promise<void> {
  const method = isLiked ? "put" : "delete";
  replaceCachedPost(await requestApi(method, "/posts/{postId}/like", { path: { postId } }));
}
