import { randomUUID } from "node:crypto";

import type { Schemas } from "../api/types";
import type { ServerConversation } from "../conversations/data/types";
import type { ServerMessage } from "../messages/data/types";
import { fakeServer } from "./fakeServer";
import { createCurrentUser } from "./startTestSession";

const CHANGES_PAGE_SIZE = 200;

type Receipt = Schemas["ReceiptResponse"];

/** The server's side of one private conversation between the test user and `peer`. */
export class FakeConversation {
  readonly id = randomUUID();
  readonly userId = createCurrentUser().id;
  readonly peer: Schemas["PublicUser"];
  readonly messages: ServerMessage[] = [];
  private revision = 0;
  private readonly receipts = new Map<string, Receipt>();

  constructor(peer: Partial<Schemas["PublicUser"]> = {}) {
    this.peer = {
      id: randomUUID(),
      displayName: "Ana Souza",
      handle: "ana_souza",
      avatarUrl: null,
      ...peer,
    };
  }

  /** Stores a message, by default the peer's, without an event. The same id returns the same message. */
  addMessage(fields: Partial<ServerMessage> = {}): ServerMessage {
    const storedMessage = this.messages.find(({ id }) => id === fields.id);
    if (storedMessage) {
      return storedMessage;
    }
    this.revision += 1;
    const sequence = this.messages.length + 1;
    const message: ServerMessage = {
      id: randomUUID(),
      conversationId: this.id,
      senderId: this.peer.id,
      kind: "text",
      body: `Message ${sequence}`,
      createdAt: new Date().toISOString(),
      ...fields,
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

  /** Handles the test user's `message:send`. */
  acceptMessage(request: Schemas["SendMessageRequest"]): ServerMessage {
    return this.addMessage({ ...request, senderId: this.userId });
  }

  /** Stores a message and sends `message:new`. */
  publishMessage(fields: Partial<ServerMessage> = {}): ServerMessage {
    const message = this.addMessage(fields);
    fakeServer.publishEvent("message:new", message);
    return message;
  }

  /** Changes a message under a new revision, without an event. */
  changeMessage(
    sequence: number,
    fields: Partial<ServerMessage>,
  ): ServerMessage {
    this.revision += 1;
    const index = sequence - 1;
    const { revision } = this;
    this.messages[index] = { ...this.messages[index], ...fields, revision };
    return this.messages[index];
  }

  /** Advances a member's receipt without an event. */
  addReceipt(userId: string, { delivered = 0, read = 0 } = {}): Receipt {
    const { lastDeliveredSequence = 0, lastReadSequence = 0 } =
      this.receipts.get(userId) ?? {};
    const lastSequence = this.messages.length;
    const receipt = {
      conversationId: this.id,
      userId,
      lastDeliveredSequence: Math.min(
        Math.max(lastDeliveredSequence, delivered, read),
        lastSequence,
      ),
      lastReadSequence: Math.min(
        Math.max(lastReadSequence, read),
        lastSequence,
      ),
    };
    this.receipts.set(userId, receipt);
    return receipt;
  }

  /** Advances a member's receipt and sends `message:status`. */
  publishReceipt(
    userId: string,
    sequences: { delivered?: number; read?: number },
  ): void {
    fakeServer.publishEvent(
      "message:status",
      this.addReceipt(userId, sequences),
    );
  }

  getState(): Schemas["ConversationState"] {
    const userReceipt = this.receipts.get(this.userId);
    const peerReceipt = this.receipts.get(this.peer.id);
    return {
      id: this.id,
      revision: this.revision,
      lastSequence: this.messages.length,
      lastDeliveredSequence: userReceipt?.lastDeliveredSequence ?? 0,
      lastReadSequence: userReceipt?.lastReadSequence ?? 0,
      deliveredToAllSequence: peerReceipt?.lastDeliveredSequence ?? 0,
      readByAllSequence: peerReceipt?.lastReadSequence ?? 0,
    };
  }

  getSnapshot(): ServerConversation {
    const state = this.getState();
    const createdAt = "2026-01-01T00:00:00Z";
    const lastMessage = this.messages.at(-1) ?? null;
    return {
      ...state,
      type: "private",
      title: null,
      createdBy: this.userId,
      createdAt,
      lastMessageAt: lastMessage?.createdAt ?? createdAt,
      joinedSequence: 1,
      memberCount: 2,
      peers: [{ ...this.peer }],
      lastMessage,
      unreadCount: this.messages
        .slice(state.lastReadSequence)
        .filter(({ senderId }) => senderId !== this.userId).length,
    };
  }

  getHistoryPage(
    beforeSequence: number,
    limit: number,
  ): Schemas["HistoryResponse"] {
    const page = this.messages.slice(0, beforeSequence - 1).slice(-limit);
    const oldestSequence = page[0]?.sequence ?? 1;
    return {
      items: page.reverse(),
      nextCursor: oldestSequence > 1 ? String(oldestSequence) : null,
      conversation: this.getSnapshot(),
    };
  }

  getChangesPage(afterRevision: number): Schemas["ChangesResponse"] {
    const changes = this.messages
      .filter(({ revision }) => revision > afterRevision)
      .sort((first, second) => first.revision - second.revision);
    const hasNextPage = changes.length > CHANGES_PAGE_SIZE;
    const revision = hasNextPage
      ? changes[CHANGES_PAGE_SIZE - 1].revision
      : this.revision;
    return {
      items: changes.slice(0, CHANGES_PAGE_SIZE),
      revision,
      nextCursor: hasNextPage ? String(revision) : null,
      conversation: this.getSnapshot(),
    };
  }
}
