import { requestApi } from "../../api/client";
import type { Schemas } from "../../api/types";
import {
  applyChannelChange,
  applyChannelDeletion,
  applyNewPost,
  applyPostDeletion,
} from "./channelCache";
import { replaceCachedPost } from "./postCache";
import type { Channel, Post } from "./types";

/** Creates a channel, or updates the one with `channelId`. */
export async function saveChannel(
  channelId: string | undefined,
  body: Schemas["CreateChannelRequest"],
): Promise<Channel> {
  const channel = await (channelId
    ? requestApi("patch", "/channels/{channel_id}", {
        path: { channel_id: channelId },
        body,
      })
    : requestApi("post", "/channels", { body }));
  applyChannelChange(channel);
  return channel;
}

export async function deleteChannel(channelId: string): Promise<void> {
  await requestApi("delete", "/channels/{channel_id}", {
    path: { channel_id: channelId },
  });
  applyChannelDeletion({ id: channelId });
}

export async function setFollowing(
  channelId: string,
  isFollowing: boolean,
): Promise<void> {
  const method = isFollowing ? "put" : "delete";
  applyChannelChange(
    await requestApi(method, "/channels/{channel_id}/follow", {
      path: { channel_id: channelId },
    }),
  );
}

export async function updateFollow(
  channelId: string,
  body: Schemas["UpdateFollowRequest"],
): Promise<void> {
  applyChannelChange(
    await requestApi("patch", "/channels/{channel_id}/follow", {
      path: { channel_id: channelId },
      body,
    }),
  );
}

export async function createPost(
  channelId: string,
  body: Schemas["CreatePostRequest"],
): Promise<Post> {
  const post = await requestApi("post", "/channels/{channel_id}/posts", {
    path: { channel_id: channelId },
    body,
  });
  applyNewPost(post);
  return post;
}

export async function updatePost(
  postId: string,
  body: Schemas["UpdatePostRequest"],
): Promise<void> {
  replaceCachedPost(
    await requestApi("put", "/posts/{post_id}", {
      path: { post_id: postId },
      body,
    }),
  );
}

export async function deletePost(post: Post): Promise<void> {
  await requestApi("delete", "/posts/{post_id}", {
    path: { post_id: post.id },
  });
  applyPostDeletion(post);
}

export async function setPostLiked(
  postId: string,
  isLiked: boolean,
): Promise<void> {
  const method = isLiked ? "put" : "delete";
  replaceCachedPost(
    await requestApi(method, "/posts/{post_id}/like", {
      path: { post_id: postId },
    }),
  );
}
