import { randomUUID } from "node:crypto";

import type { Schemas } from "../api/types";
import type { ServerConversation } from "../conversations/data/types";
import type { ServerMessage } from "../messages/data/types";
import { fakeServer } from "./fakeServer";
import { FakeTimeline } from "./FakeTimeline";
import { createCurrentUser } from "./startTestSession";

type Receipt = Schemas["ReceiptResponse"];
type PublicUser = Schemas["PublicUser"];

const MAX_SNAPSHOT_PEER_COUNT = 4;

function createPublicUser({
  id = randomUUID(),
  displayName = "Ana Souza",
  handle = "ana_souza",
  avatarUrl = null,
}: Partial<PublicUser>): PublicUser {
  return { id, displayName, handle, avatarUrl };
}

/** The server's side of one conversation of the test user. With `group`, it is a group. */
export class FakeConversation extends FakeTimeline {
  readonly userId = createCurrentUser().id;
  readonly peers = this.users.filter(({ id }) => id !== this.userId);
  readonly peer = this.peers[0];
  title: string | null;
  role: ServerConversation["role"] = "member";
  isMember = true;
  maxPageSize = 200;
  firstSharedSequence = 1;
  private readonly receipts = new Map<string, Receipt>();
  private settings = {
    settingsRevision: 0,
    firstVisibleSequence: 1,
    pinnedAt: null,
    muted: false,
    archived: false,
  };

  constructor(
    peer: Partial<PublicUser> = {},
    group?: { title: string; otherPeers?: Partial<PublicUser>[] },
  ) {
    super(
      [peer, ...(group?.otherPeers ?? []), createCurrentUser()].map(
        createPublicUser,
      ),
    );
    this.title = group?.title ?? null;
  }

  /** Handles the test user's `message:send`. */
  acceptMessage(request: Schemas["SendMessageRequest"]): ServerMessage {
    return this.addMessage({ body: null, ...request, senderId: this.userId });
  }

  /** Stores a message and sends `message:new`. */
  publishMessage(fields: Partial<ServerMessage> = {}): ServerMessage {
    const message = this.addMessage(fields);
    fakeServer.publishEvent("message:new", message);
    return message;
  }

  /** Advances a member's receipt without an event. */
  addReceipt(userId: string, { delivered = 0, read = 0 } = {}): Receipt {
    const { lastDeliveredSequence, lastReadSequence } = this.getReceipt(userId);
    const lastSequence = this.messages.length;
    this.receipts.set(userId, {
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
    });
    return this.receipts.get(userId);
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

  updateSettings({
    pinned,
    ...flags
  }: Schemas["UpdateSettingsRequest"]): ServerConversation {
    const settingsRevision = this.settings.settingsRevision + 1;
    this.settings = { ...this.settings, ...flags, settingsRevision };
    if (pinned !== undefined) {
      this.settings.pinnedAt = pinned ? new Date().toISOString() : null;
    }
    return this.getSnapshot();
  }

  clearHistory(throughSequence = this.messages.length): ServerConversation {
    this.settings.firstVisibleSequence = Math.max(
      this.settings.firstVisibleSequence,
      throughSequence + 1,
    );
    return this.updateSettings({ pinned: false, archived: false });
  }

  getState(): Schemas["ConversationState"] {
    const { lastDeliveredSequence, lastReadSequence } = this.getReceipt(
      this.userId,
    );
    const peerReceipts = this.peers.map(({ id }) => this.getReceipt(id));
    return {
      ...this.settings,
      id: this.id,
      revision: this.revision,
      lastSequence: this.messages.length,
      lastDeliveredSequence,
      lastReadSequence,
      deliveredToAllSequence: Math.min(
        ...peerReceipts.map((receipt) => receipt.lastDeliveredSequence),
      ),
      readByAllSequence: Math.min(
        ...peerReceipts.map((receipt) => receipt.lastReadSequence),
      ),
      firstSharedSequence: this.firstSharedSequence,
    };
  }

  getSnapshot(): ServerConversation {
    const state = this.getState();
    const createdAt = "2026-01-01T00:00:00Z";
    const history = this.getHistory();
    return {
      ...state,
      type: this.title === null ? "private" : "group",
      title: this.title,
      avatarUrl: null,
      role: this.role,
      createdBy: this.userId,
      createdAt,
      lastMessageAt: this.messages.at(-1)?.createdAt ?? createdAt,
      joinedSequence: 1,
      memberCount: this.users.length,
      peers: this.peers.slice(0, MAX_SNAPSHOT_PEER_COUNT).map(createPublicUser),
      lastMessage: history.at(-1) ?? null,
      unreadCount: history.filter(
        ({ countsAsUnread, senderId, sequence }) =>
          countsAsUnread &&
          senderId !== this.userId &&
          sequence > state.lastReadSequence,
      ).length,
    };
  }

  getMembers(): Schemas["MemberResponse"][] {
    return this.users.map((user) => {
      const { lastDeliveredSequence, lastReadSequence } = this.getReceipt(
        user.id,
      );
      const role = user.id === this.userId ? this.role : "member";
      return {
        user,
        role,
        joinedSequence: 1,
        lastDeliveredSequence,
        lastReadSequence,
      };
    });
  }

  /** Every message that the test user may read, oldest first. */
  getHistory(): ServerMessage[] {
    return this.getVisibleRows().filter(({ deletedForMe }) => !deletedForMe);
  }

  getHistoryPage(
    beforeSequence: number,
    limit: number,
  ): Schemas["HistoryResponse"] {
    const olderMessages = this.getHistory().filter(
      ({ sequence }) => sequence < beforeSequence,
    );
    const page = olderMessages.slice(-Math.min(limit, this.maxPageSize));
    return {
      nextCursor:
        page.length < olderMessages.length ? String(page[0].sequence) : null,
      items: page.reverse(),
      conversation: this.getSnapshot(),
    };
  }

  getChangesPage(afterRevision: number): Schemas["ChangesResponse"] {
    const changes = this.getVisibleRows()
      .filter(({ revision }) => revision > afterRevision)
      .sort((first, second) => first.revision - second.revision);
    const items = changes.slice(0, this.maxPageSize);
    const hasNextPage = items.length < changes.length;
    const revision = hasNextPage ? items.at(-1).revision : this.revision;
    return {
      items,
      revision,
      nextCursor: hasNextPage ? String(revision) : null,
      conversation: this.getSnapshot(),
    };
  }

  private getVisibleRows(): ServerMessage[] {
    const { firstVisibleSequence } = this.settings;
    return this.messages
      .slice(firstVisibleSequence - 1)
      .map((message) =>
        message.quote?.sequence < firstVisibleSequence
          ? { ...message, quote: null }
          : message,
      );
  }

  private getReceipt(userId: string) {
    return (
      this.receipts.get(userId) ?? {
        lastDeliveredSequence: 0,
        lastReadSequence: 0,
      }
    );
  }
}
