import type { Schemas } from "../../api/types";
import type { Message } from "../../messages/data/types";

export type ServerConversation = Schemas["ConversationResponse"];

export type ConversationSettings = Pick<
  ServerConversation,
  "pinnedAt" | "muted" | "archived"
>;

/** A conversation as screens show it: the server's fields, with this device's state applied. */
export interface Conversation
  extends
    ConversationSettings,
    Omit<
      ServerConversation,
      keyof Schemas["ConversationState"] | "lastMessage" | "lastMessageAt"
    > {
  id: string;
  /** The other member of a private conversation. */
  peer: ServerConversation["peers"][number] | null;
  /** May be a message that is still in the outbox. */
  lastMessage: Message | null;
  lastActivityAt: string;
  lastReadSequence: number;
  /** The user is no longer a member, or the peer has deleted their account. */
  isReadOnly: boolean;
}
