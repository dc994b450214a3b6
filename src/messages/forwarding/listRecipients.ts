import type { Conversation } from "../../conversations/data/types";
import { getConversationTitle } from "../../conversations/getConversationTitle";
import type { PublicUser } from "../../friends/types";

export type Recipient = { id: string; title: string } & (
  { conversation: Conversation } | { friend: PublicUser }
);

/** Lists the writable conversations, and then the friends who have none. */
export function listRecipients(
  conversations: Conversation[],
  friends: PublicUser[],
): Recipient[] {
  const peerIds = new Set(conversations.map(({ peer }) => peer?.id));
  return [
    ...conversations
      .filter(({ isReadOnly }) => !isReadOnly)
      .map((conversation) => ({
        // A selected friend stays selected when their first message arrives.
        id: conversation.peer?.id ?? conversation.id,
        title: getConversationTitle(conversation),
        conversation,
      })),
    ...friends
      .filter(({ id }) => !peerIds.has(id))
      .map((friend) => ({ id: friend.id, title: friend.displayName, friend })),
  ];
}
