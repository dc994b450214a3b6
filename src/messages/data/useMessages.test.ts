import { markConversationRead } from "../../conversations/data/actions";
import { startTestSync } from "../../testing/chatFixtures";
import { FakeConversation } from "../../testing/FakeConversation";
import { fakeServer } from "../../testing/fakeServer";
import {
  advanceTime,
  renderConversation,
  runAndFlush,
} from "../../testing/renderChatHooks";

jest.useFakeTimers();

const HISTORY_PATH = "/conversations/{id}/messages";

async function openConversation(
  messageCount,
  { unreadCount = 0, initialSequence } = {},
) {
  const conversation = new FakeConversation();
  conversation.addMessages(messageCount);
  conversation.addReceipt(conversation.userId, {
    read: messageCount - unreadCount,
  });
  await runAndFlush(() => startTestSync([conversation]));
  return {
    conversation,
    result: await renderConversation(conversation.id, initialSequence),
  };
}

function getBounds({ current: { messages } }) {
  return [messages[0].sequence, messages.at(-1).sequence];
}

test("a conversation opens around its first unread message, which outlasts reading", async () => {
  const { conversation, result } = await openConversation(500, {
    unreadCount: 300,
  });

  await runAndFlush(() => markConversationRead(conversation.id));

  expect(result.current).toMatchObject({
    firstUnreadSequence: 201,
    hasNewer: true,
  });
  expect(getBounds(result)).toEqual([151, 250]);
});

describe("unread messages that are still downloading", () => {
  async function openDuringDownload() {
    const conversation = new FakeConversation();
    conversation.addMessages(120);
    const page = conversation.getHistoryPage(120, 200);
    const response = Promise.withResolvers();
    jest
      .spyOn(conversation, "getHistoryPage")
      .mockReturnValue(response.promise);
    await runAndFlush(() => startTestSync([conversation]));
    return {
      result: await renderConversation(conversation.id),
      finishDownload: () => runAndFlush(() => response.resolve(page)),
    };
  }

  test("do not delay the stored messages", async () => {
    const { result } = await openDuringDownload();

    expect(result.current).toMatchObject({
      loadState: "ready",
      bodies: ["Message 120"],
    });
  });

  test("move the window to the first of them on arrival", async () => {
    const { result, finishDownload } = await openDuringDownload();

    await finishDownload();

    expect(result.current).toMatchObject({
      firstUnreadSequence: 1,
      startsAtUnread: true,
    });
    expect(getBounds(result)).toEqual([1, 50]);
  });

  test("leave the window where the user has moved it", async () => {
    const { result, finishDownload } = await openDuringDownload();
    await runAndFlush(result.current.jumpToLatest);

    await finishDownload();

    expect(getBounds(result)).toEqual([1, 120]);
  });
});

test("a window opened at a message leaves out arrivals until it is paged to the end", async () => {
  const { conversation, result } = await openConversation(100, {
    initialSequence: 10,
  });
  await runAndFlush(() => conversation.publishMessage());
  expect(getBounds(result)).toEqual([1, 59]);

  await runAndFlush(result.current.loadNewerPage);

  expect(result.current.messages).toMatchObject(conversation.messages);
  expect(result.current.hasNewer).toBe(false);
});

test("a jump fetches a message that is not stored, and another returns to the latest", async () => {
  const { result } = await openConversation(500);
  await runAndFlush(() => result.current.jumpToMessage(20));
  expect(getBounds(result)).toEqual([1, 69]);

  await runAndFlush(result.current.jumpToLatest);

  expect(getBounds(result)).toEqual([451, 500]);
});

test("a jump inside the window keeps it", async () => {
  const { result } = await openConversation(500);
  const previousResult = result.current;

  await runAndFlush(() => result.current.jumpToMessage(480));

  expect(result.current).toBe(previousResult);
});

test("history loads a page at a time, down to the first message", async () => {
  const { conversation, result } = await openConversation(120);
  expect(result.current.messages).toHaveLength(50);

  await runAndFlush(result.current.loadOlderPage);
  expect(result.current.hasOlder).toBe(true);
  await runAndFlush(result.current.loadOlderPage);

  expect(result.current.messages).toMatchObject(conversation.messages);
  expect(result.current.hasOlder).toBe(false);
});

test("a conversation that was never opened is readable offline", async () => {
  const conversation = new FakeConversation();
  conversation.addMessages(10);
  await runAndFlush(() => startTestSync([conversation]));
  fakeServer.setReachable(false);

  const result = await renderConversation(conversation.id);

  expect(result.current.messages).toMatchObject(conversation.messages);
});

test("a failed history request keeps the messages and can be retried", async () => {
  const { result } = await openConversation(60);
  fakeServer.setReachable(false);
  await runAndFlush(result.current.loadOlderPage);
  expect(result.current).toMatchObject({
    loadState: "ready",
    olderLoadState: "error",
  });
  await runAndFlush(() => fakeServer.setReachable(true));

  await runAndFlush(result.current.loadOlderPage);

  expect(result.current.messages).toHaveLength(60);
});

test("a change below the stored range is ignored", async () => {
  const { conversation, result } = await openConversation(200);
  await runAndFlush(result.current.loadOlderPage);

  conversation.changeMessage(1, { body: "changed" });
  await advanceTime(30_000);

  expect(result.current.bodies).not.toContain("changed");
});

test("a message that changes while its history page is in transit is refetched", async () => {
  const { conversation, result } = await openConversation(60);
  const stalePage = conversation.getHistoryPage(10, 50);
  const response = Promise.withResolvers();
  fakeServer.onRequest("get", HISTORY_PATH, () => response.promise);
  await runAndFlush(result.current.loadOlderPage);
  conversation.changeMessage(1, { body: "changed" });
  await advanceTime(30_000);

  await runAndFlush(() => response.resolve(stalePage));

  expect(result.current.bodies[0]).toBe("changed");
});

test("a new message and a receipt replace only the affected message objects", async () => {
  const { conversation, result } = await openConversation(3);
  await runAndFlush(() =>
    conversation.publishMessage({ senderId: conversation.userId }),
  );
  const previousMessages = result.current.messages;

  await runAndFlush(() => {
    conversation.publishReceipt(conversation.peer.id, { read: 4 });
    conversation.publishMessage();
  });

  expect(
    result.current.messages.filter(
      (message) => !previousMessages.includes(message),
    ),
  ).toMatchObject([{ sequence: 4 }, { sequence: 5 }]);
});

test("a repeated event and an idle synchronization render nothing", async () => {
  const { conversation, result } = await openConversation(3);
  const previousResult = result.current;

  await runAndFlush(() =>
    fakeServer.publishEvent("message:new", conversation.messages[2]),
  );
  await advanceTime(30_000);

  expect(result.current).toBe(previousResult);
});
