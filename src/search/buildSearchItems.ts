import type { Conversation } from "../conversations/data/types";
import { getConversationTitle } from "../conversations/getConversationTitle";
import { filterUsers } from "../friends/filterUsers";
import type { PublicUser } from "../friends/types";
import { matchesSearch } from "../i18n/search";
import type { ServerMessage } from "../messages/data/types";
import type { SmsRecord } from "../sms/smsQueries";

type Section = "chats" | "people" | "messages";

export type SearchItem = { key: string } & (
  | { type: "heading"; section: Section }
  | { type: "conversation"; conversation: Conversation }
  | { type: "smsThread"; latestRecord: SmsRecord }
  | { type: "user"; user: PublicUser }
  | { type: "message"; message: ServerMessage; conversation: Conversation }
);

interface SearchSources {
  conversations: Conversation[];
  friends: PublicUser[];
  /** Already matched by the database. */
  messages: ServerMessage[];
  /** The latest record of each matching thread. */
  smsThreads: SmsRecord[];
}

/** A friend who already has a conversation is listed under chats only. */
export function buildSearchItems(
  searchText: string,
  { conversations, friends, messages, smsThreads }: SearchSources,
): SearchItem[] {
  const conversationsById = new Map(
    conversations.map((conversation) => [conversation.id, conversation]),
  );
  const peerIds = new Set(conversations.map(({ peer }) => peer?.id));

  const conversationItems = conversations
    .filter((conversation) => matchesConversation(conversation, searchText))
    .map((conversation): SearchItem => ({
      key: conversation.id,
      type: "conversation",
      conversation,
    }));
  const smsThreadItems = smsThreads.map((latestRecord): SearchItem => ({
    key: latestRecord.to,
    type: "smsThread",
    latestRecord,
  }));
  const userItems = filterUsers(
    friends.filter(({ id }) => !peerIds.has(id)),
    searchText,
  ).map((user): SearchItem => ({ key: user.id, type: "user", user }));
  const messageItems = messages.flatMap((message): SearchItem[] => {
    const conversation = conversationsById.get(message.conversationId);
    return conversation
      ? [{ key: message.id, type: "message", message, conversation }]
      : [];
  });

  return [
    ...addHeading("chats", [...conversationItems, ...smsThreadItems]),
    ...addHeading("people", userItems),
    ...addHeading("messages", messageItems),
  ];
}

function matchesConversation(
  conversation: Conversation,
  searchText: string,
): boolean {
  return conversation.peer
    ? filterUsers([conversation.peer], searchText).length > 0
    : matchesSearch(getConversationTitle(conversation), searchText);
}

function addHeading(section: Section, items: SearchItem[]): SearchItem[] {
  return items.length === 0
    ? []
    : [{ key: section, type: "heading", section }, ...items];
}
