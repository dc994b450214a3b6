import { markConversationRead } from "../conversations/data/actions";
import { startTestSync, stopTestSync } from "../testing/chatFixtures";
import { createTestServices } from "../testing/createTestServices";
import { FakeConversation } from "../testing/FakeConversation";
import { fakeServer } from "../testing/fakeServer";
import {
  advanceTime,
  renderConversation,
  renderConversationList,
  runAndFlush,
} from "../testing/renderChatHooks";
import { SYNC_INTERVAL_MS } from "./startSyncEngine";

jest.useFakeTimers();

describe("outgoing messages", () => {
  async function openWithThreeSentMessages() {
    const conversation = new FakeConversation();
    conversation.addMessages(3, { senderId: conversation.userId });
    await startTestSync([conversation]);
    return { conversation, result: await renderConversation(conversation.id) };
  }

  test("follow the peer's receipts, and ignore an older one", async () => {
    const { conversation, result } = await openWithThreeSentMessages();
    const olderReceipt = conversation.addReceipt(conversation.peer.id, {
      delivered: 1,
    });

    await runAndFlush(() => {
      conversation.publishReceipt(conversation.peer.id, {
        delivered: 2,
        read: 1,
      });
      fakeServer.publishEvent("message:status", olderReceipt);
    });

    expect(result.current.statuses).toEqual(["read", "delivered", "sent"]);
  });

  test("recover a lost receipt at the next synchronization", async () => {
    const { conversation, result } = await openWithThreeSentMessages();
    conversation.addReceipt(conversation.peer.id, { read: 3 });

    await advanceTime(SYNC_INTERVAL_MS);

    expect(result.current.statuses).toEqual(["read", "read", "read"]);
  });
});

describe("incoming messages", () => {
  async function listWithUnread(unreadCount, services = createTestServices()) {
    const conversation = new FakeConversation();
    conversation.addMessages(unreadCount);
    await startTestSync([conversation], services);
    return { conversation, result: await renderConversationList() };
  }

  test("are counted as unread and reported as delivered", async () => {
    const { conversation, result } = await listWithUnread(1);

    await runAndFlush(() => conversation.publishMessage());

    expect(result.current.totalUnreadCount).toBe(2);
    expect(conversation.getState()).toMatchObject({
      lastDeliveredSequence: 2,
      lastReadSequence: 0,
    });
  });

  test("exclude the messages of the user's other devices", async () => {
    const { conversation, result } = await listWithUnread(1);

    await runAndFlush(() =>
      conversation.publishMessage({ senderId: conversation.userId }),
    );

    expect(result.current.totalUnreadCount).toBe(1);
  });

  test("are counted below the stored range too", async () => {
    const { conversation, result } = await listWithUnread(300);

    await runAndFlush(() => conversation.publishMessage());

    expect(result.current.totalUnreadCount).toBe(301);
  });

  test.each([
    { read: 300, expectedCount: 0 },
    { read: 290, expectedCount: 10 },
    { read: 100, expectedCount: 200 },
  ])(
    "leave $expectedCount of 300 unread after another device reads $read",
    async ({ read, expectedCount }) => {
      const { conversation, result } = await listWithUnread(300);

      await runAndFlush(() =>
        conversation.publishReceipt(conversation.userId, { read }),
      );

      expect(result.current.totalUnreadCount).toBe(expectedCount);
    },
  );

  test("that are read offline are reported after a restart", async () => {
    const services = createTestServices();
    const { conversation, result } = await listWithUnread(2, services);
    fakeServer.setReachable(false);
    await runAndFlush(() => markConversationRead(conversation.id));
    expect(result.current.totalUnreadCount).toBe(0);
    await runAndFlush(stopTestSync);

    fakeServer.setReachable(true);
    await runAndFlush(() => startTestSync([conversation], services));

    expect(conversation.getState().lastReadSequence).toBe(2);
  });

  test("get no receipt past a gap", async () => {
    const { conversation } = await listWithUnread(1);
    fakeServer.onRequest(
      "get",
      "/conversations/{id}/changes",
      () => new Promise(() => undefined),
    );
    conversation.addMessage();
    await runAndFlush(() => conversation.publishMessage());

    await runAndFlush(() => markConversationRead(conversation.id));

    expect(conversation.getState()).toMatchObject({
      lastDeliveredSequence: 1,
      lastReadSequence: 1,
    });
  });
});
