import { randomUUID } from "node:crypto";

import { requestApi, type Session } from "../harness/api";

export function createChannel(owner: Session, name: string, description = "") {
  const slug = `channel_${randomUUID().slice(0, 8)}`;
  return requestApi("post", "/channels", {
    session: owner,
    body: { name, slug, description },
  });
}

export function createPost(owner: Session, channelId: string, body: string) {
  return requestApi("post", `/channels/${channelId}/posts`, {
    session: owner,
    body: { id: randomUUID(), body },
  });
}
