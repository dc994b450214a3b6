import { randomUUID } from "node:crypto";

import { ApiError } from "../../api/ApiError";
import { sendMessage } from "../../messages/data/actions";
import { SYNC_INTERVAL_MS } from "../../sync/startSyncEngine";
import { startTestSync, stopTestSync } from "../../testing/chatFixtures";
import { createTestServices } from "../../testing/createTestServices";
import { FakeConversation } from "../../testing/FakeConversation";
import { fakeServer } from "../../testing/fakeServer";
import {
  advanceTime,
  renderConversation,
  renderConversationList,
  runAndFlush,
} from "../../testing/renderChatHooks";
import { openPrivateConversation, refreshConversations } from "./actions";

jest.useFakeTimers();

function createConversations(count) {
  return Array.from({ length: count }, (_, index) => {
    const conversation = new FakeConversation();
    const createdAt = new Date(Date.now() - (index + 1) * 60_000).toISOString();
    conversation.addMessage({ createdAt });
    return conversation;
  });
}

function getIds(conversations) {
  return conversations.map((conversation) => conversation.id);
}

async function listConversations(conversations) {
  await startTestSync(conversations);
  return renderConversationList();
}

describe("useConversations", () => {
  test("lists more conversations than one request returns, most recent first", async () => {
    const conversations = createConversations(101);

    const result = await listConversations(conversations.toReversed());

    expect(getIds(result.current.conversations)).toEqual(getIds(conversations));
    expect(fakeServer.getRequests("get", "/conversations")).toHaveLength(2);
  });

  test("moves a conversation with a new message first, and keeps the other objects", async () => {
    const conversations = createConversations(2);
    const result = await listConversations(conversations);
    const [previousFirst] = result.current.conversations;

    await runAndFlush(() => conversations[1].publishMessage());

    expect(result.current.conversations[1]).toBe(previousFirst);
  });

  test("lists a pinned conversation first", async () => {
    const [recent, pinned] = createConversations(2);
    pinned.updateSettings({ pinned: true });

    const result = await listConversations([recent, pinned]);

    expect(getIds(result.current.conversations)).toEqual([
      pinned.id,
      recent.id,
    ]);
  });

  test("omits an empty private conversation until a message is queued", async () => {
    const conversation = new FakeConversation();
    const result = await listConversations([conversation]);
    expect(result.current.conversations).toEqual([]);
    fakeServer.setReachable(false);

    await runAndFlush(() =>
      sendMessage(conversation.id, { kind: "text", body: "hi" }),
    );

    expect(result.current.conversations).toMatchObject([
      { lastMessage: { body: "hi", status: "sending" } },
    ]);
  });

  test("adds an unknown conversation at its first event", async () => {
    const conversations = [];
    const result = await listConversations(conversations);
    conversations.push(new FakeConversation());

    await runAndFlush(() => conversations[0].publishMessage());

    expect(result.current.conversations).toMatchObject([{ unreadCount: 1 }]);
  });

  test("makes a conversation that the server omits read-only", async () => {
    const conversations = createConversations(2);
    const result = await listConversations(conversations);

    conversations.pop();
    await advanceTime(SYNC_INTERVAL_MS);

    expect(result.current.conversations).toMatchObject([
      { isReadOnly: false },
      { isReadOnly: true },
    ]);
  });

  test("reads every page of the account state before it treats a conversation as omitted", async () => {
    const conversations = createConversations(2);
    const result = await listConversations(conversations);
    const [first, second] = conversations;
    fakeServer.onRequest(
      "get",
      "/sync",
      jest
        .fn()
        .mockReturnValueOnce({
          accountRevision: 0,
          items: [first.getState()],
          nextCursor: first.id,
        })
        .mockReturnValueOnce({
          accountRevision: 0,
          items: [second.getState()],
          nextCursor: null,
        }),
    );

    await advanceTime(SYNC_INTERVAL_MS);

    expect(result.current.conversations).toMatchObject([
      { isReadOnly: false },
      { isReadOnly: false },
    ]);
  });

  test("does not report an empty list when only account:changed has arrived", async () => {
    fakeServer.setReachable(false);
    const result = await listConversations(createConversations(1));
    fakeServer.onRequest(
      "get",
      "/sync",
      new ApiError("server_busy", "Timeout"),
    );
    await runAndFlush(() => fakeServer.setReachable(true));

    await runAndFlush(() =>
      fakeServer.publishEvent("account:changed", { accountRevision: 1 }),
    );
    await advanceTime(SYNC_INTERVAL_MS);

    expect(result.current.loadState).toBe("error");
  });

  test("reports an account without conversations as empty after an offline restart", async () => {
    const services = createTestServices();
    await startTestSync([], services);
    stopTestSync();
    fakeServer.setReachable(false);

    await startTestSync([], services);

    expect((await renderConversationList()).current.loadState).toBe("ready");
  });

  test("reports a failed first synchronization, and recovers by itself", async () => {
    fakeServer.setReachable(false);
    const result = await listConversations([]);
    expect(result.current.loadState).toBe("error");

    await runAndFlush(() => fakeServer.setReachable(true));

    expect(result.current.loadState).toBe("ready");
  });
});

describe("useConversation", () => {
  test("reports an id that the server does not know as not found", async () => {
    await startTestSync([]);

    const result = await renderConversation(randomUUID());

    expect(result.current).toMatchObject({
      conversation: undefined,
      conversationLoadState: "ready",
    });
  });

  test("fetches a conversation that is not stored, and retries after a failure", async () => {
    const [conversation] = createConversations(1);
    await startTestSync([]);
    fakeServer.setReachable(false);
    const result = await renderConversation(conversation.id);
    expect(result.current.conversationLoadState).toBe("error");
    fakeServer.onRequest(
      "get",
      "/conversations/{id}",
      conversation.getSnapshot(),
    );
    await runAndFlush(() => fakeServer.setReachable(true));

    await runAndFlush(refreshConversations);

    expect(result.current.conversation.id).toBe(conversation.id);
  });
});

describe("openPrivateConversation", () => {
  test("finds a stored conversation offline", async () => {
    const conversation = new FakeConversation();
    await startTestSync([conversation]);
    fakeServer.setReachable(false);

    expect(await openPrivateConversation(conversation.peer.id)).toBe(
      conversation.id,
    );
  });

  test("creates a conversation that an earlier synchronization does not make read-only", async () => {
    const conversations = [];
    await startTestSync(conversations);
    const syncResponse = Promise.withResolvers();
    fakeServer.onRequest("get", "/sync", () => syncResponse.promise);
    await advanceTime(SYNC_INTERVAL_MS);
    const conversation = new FakeConversation();
    conversations.push(conversation);
    fakeServer.onRequest("post", "/conversations", conversation.getSnapshot());

    const conversationId = await openPrivateConversation(conversation.peer.id);
    const result = await renderConversation(conversationId);
    await runAndFlush(() =>
      syncResponse.resolve({ accountRevision: 0, items: [], nextCursor: null }),
    );

    expect(result.current.conversation.isReadOnly).toBe(false);
  });
});
