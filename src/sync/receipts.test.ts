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

test("a new member's receipt does not cover a message from before they joined", async () => {
  const group = new FakeConversation({}, { title: "Group" });
  group.addMessages(2, { senderId: group.userId });
  await startTestSync([group]);
  const result = await renderConversation(group.id);
  group.firstSharedSequence = 2;
  group.addReceipt(group.peer.id, { read: 2 });

  await advanceTime(SYNC_INTERVAL_MS);

  expect(result.current.statuses).toEqual(["sent", "read"]);
});

test("a group message is read once every member has read it, for one request", async () => {
  const group = new FakeConversation({}, { title: "Group", otherPeers: [{}] });
  group.addMessage({ senderId: group.userId });
  await startTestSync([group]);
  const result = await renderConversation(group.id);
  await runAndFlush(() => group.publishReceipt(group.peers[0].id, { read: 1 }));
  expect(result.current.statuses).toEqual(["sent"]);

  await runAndFlush(() => group.publishReceipt(group.peers[1].id, { read: 1 }));

  expect(result.current.statuses).toEqual(["read"]);
  expect(
    fakeServer.getRequests("get", "/conversations/{id}/members"),
  ).toHaveLength(1);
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

    expect(result.current.conversations[0].unreadCount).toBe(2);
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

    expect(result.current.conversations[0].unreadCount).toBe(1);
  });

  test("are counted below the stored range too", async () => {
    const { conversation, result } = await listWithUnread(1_500);

    await runAndFlush(() => conversation.publishMessage());

    expect(result.current.conversations[0].unreadCount).toBe(1_501);
  });

  test.each([
    { read: 1_500, expectedCount: 0 },
    { read: 1_490, expectedCount: 10 },
    { read: 100, expectedCount: 1_400 },
  ])(
    "leave $expectedCount of 1,500 unread after another device reads $read",
    async ({ read, expectedCount }) => {
      const { conversation, result } = await listWithUnread(1_500);

      await runAndFlush(() =>
        conversation.publishReceipt(conversation.userId, { read }),
      );

      expect(result.current.conversations[0].unreadCount).toBe(expectedCount);
    },
  );

  test("that are read offline are reported after a restart", async () => {
    const services = createTestServices();
    const { conversation, result } = await listWithUnread(2, services);
    fakeServer.setReachable(false);
    await runAndFlush(() => markConversationRead(conversation.id));
    expect(result.current.conversations[0].unreadCount).toBe(0);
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
