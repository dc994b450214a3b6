import { randomUUID } from "node:crypto";

import type { Schemas } from "../api/types";
import { replaceReaction } from "../messages/data/replaceReaction";
import { DEFAULT_MESSAGE_FIELDS } from "../messages/data/toMessage";
import type { ServerMessage } from "../messages/data/types";

const TOMBSTONE_FIELDS = { ...DEFAULT_MESSAGE_FIELDS, countsAsUnread: false };

/** The server's message rows of one conversation. No method here sends an event. */
export class FakeTimeline {
  readonly id = randomUUID();
  readonly messages: ServerMessage[] = [];
  protected revision = 0;

  /** The first of `users` is the default sender. */
  constructor(readonly users: Schemas["PublicUser"][]) {}

  /** The same id returns the same message. */
  addMessage(fields: Partial<ServerMessage> = {}): ServerMessage {
    const storedMessage = this.findMessage(fields.id);
    if (storedMessage) {
      return storedMessage;
    }
    this.revision += 1;
    const sequence = this.messages.length + 1;
    const sender =
      fields.sender ??
      this.users.find(({ id }) => id === fields.senderId) ??
      this.users[0];
    const message: ServerMessage = {
      ...DEFAULT_MESSAGE_FIELDS,
      id: randomUUID(),
      conversationId: this.id,
      senderId: sender.id,
      sender: { ...sender },
      kind: "text",
      body: `Message ${sequence}`,
      createdAt: new Date().toISOString(),
      quote: createQuote(this.findMessage(fields.replyTo)),
      ...JSON.parse(JSON.stringify(fields)),
      sequence,
      revision: this.revision,
    };
    this.messages.push(message);
    return message;
  }

  addMessages(
    count: number,
    fields: Partial<ServerMessage> = {},
  ): ServerMessage[] {
    return Array.from({ length: count }, () => this.addMessage(fields));
  }

  addSystemMessage(event: Partial<Schemas["SystemEvent"]>): ServerMessage {
    return this.addMessage({
      kind: "system",
      body: null,
      countsAsUnread: false,
      systemEvent: { users: [], title: null, ...event },
    });
  }

  findMessage(messageId: string | null | undefined): ServerMessage | undefined {
    return this.messages.find(({ id }) => id === messageId);
  }

  /** Changes a message under a new revision, after the quotes in its replies. */
  changeMessage(
    sequence: number,
    fields: Partial<ServerMessage>,
  ): ServerMessage {
    const message = { ...this.messages[sequence - 1], ...fields };
    this.messages
      .filter((reply) => reply.replyTo === message.id)
      .forEach((reply) =>
        this.stampMessage(reply.sequence, { quote: createQuote(message) }),
      );
    return this.stampMessage(sequence, fields);
  }

  setReaction(
    sequence: number,
    userId: string,
    emoji: string | null,
  ): ServerMessage {
    const { reactions } = this.messages[sequence - 1];
    return this.stampMessage(sequence, {
      reactions: replaceReaction(reactions, userId, emoji),
    });
  }

  deleteMessage(sequence: number, scope: "me" | "all"): ServerMessage {
    return scope === "me"
      ? this.stampMessage(sequence, { ...TOMBSTONE_FIELDS, deletedForMe: true })
      : this.changeMessage(sequence, {
          ...TOMBSTONE_FIELDS,
          deletedForAll: true,
        });
  }

  /** A change to a message that the user has deleted is a revision without a row. */
  private stampMessage(
    sequence: number,
    fields: Partial<ServerMessage>,
  ): ServerMessage {
    this.revision += 1;
    const index = sequence - 1;
    if (!this.messages[index].deletedForMe) {
      this.messages[index] = {
        ...this.messages[index],
        ...fields,
        revision: this.revision,
      };
    }
    return this.messages[index];
  }
}

function createQuote(
  message: ServerMessage | undefined,
): ServerMessage["quote"] {
  if (!message) {
    return null;
  }
  const { id, sequence, sender, kind, body, deletedForAll } = message;
  return { id, sequence, sender, kind, body, deletedForAll };
}
