import type { Message } from "../messages/data/types";
import type { Media } from "./types";

type MessageFields = Pick<
  Message,
  "id" | "sequence" | "sender" | "createdAt" | "body"
>;

/** A message's attachment, with what the viewer and the shared-media list show of the message. */
export interface MediaItem extends MessageFields {
  media: Media;
}

/** Omits the messages that have no attachment, which includes deleted ones. */
export function toMediaItems(
  messages: (MessageFields &
    Pick<Message, "media" | "attachment" | "deletedForMe">)[],
): MediaItem[] {
  return messages.flatMap((message) => {
    const { id, sequence, sender, createdAt, body, deletedForMe } = message;
    const media = message.media ?? message.attachment;
    return media && !deletedForMe
      ? [{ id, sequence, sender, createdAt, body, media }]
      : [];
  });
}
