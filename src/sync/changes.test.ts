import { sendMessage } from "../messages/data/actions";
import { startTestSync } from "../testing/chatFixtures";
import { createTestServices } from "../testing/createTestServices";
import { FakeConversation } from "../testing/FakeConversation";
import { fakeServer } from "../testing/fakeServer";
import {
  advanceTime,
  renderConversation,
  runAndFlush,
} from "../testing/renderChatHooks";
import { SYNC_INTERVAL_MS } from "./startSyncEngine";

jest.useFakeTimers();

const CHANGES_PATH = "/conversations/{id}/changes";

async function openConversation(services = createTestServices()) {
  const conversation = new FakeConversation();
  await startTestSync([conversation], services);
  return { conversation, result: await renderConversation(conversation.id) };
}

test("consecutive events need no request", async () => {
  const { conversation, result } = await openConversation();
  const requestCount = fakeServer.getRequests("get", CHANGES_PATH).length;

  await runAndFlush(() => {
    conversation.publishMessage({ body: "first" });
    conversation.publishMessage({ body: "second" });
  });

  expect(result.current.bodies).toEqual(["first", "second"]);
  expect(fakeServer.getRequests("get", CHANGES_PATH)).toHaveLength(
    requestCount,
  );
});

test("a question precedes its answer when the device clock is 7 minutes fast", async () => {
  const { conversation, result } = await openConversation();
  const serverTime = new Date(Date.now() - 7 * 60_000).toISOString();
  await runAndFlush(() =>
    sendMessage(conversation.id, { kind: "text", body: "question" }),
  );

  await runAndFlush(() =>
    conversation.publishMessage({ body: "answer", createdAt: serverTime }),
  );

  expect(result.current.bodies).toEqual(["question", "answer"]);
  expect(result.current.conversation.lastMessage.body).toBe("answer");
});

test("an event after a gap fetches the missed messages", async () => {
  const { conversation, result } = await openConversation();
  conversation.addMessages(2);

  await runAndFlush(() => conversation.publishMessage());

  expect(result.current.messages).toMatchObject(conversation.messages);
});

test("five missed messages and a sixth during synchronization appear once each, in order", async () => {
  const { conversation, result } = await openConversation();
  conversation.addMessages(5);
  const firstPage = conversation.getChangesPage(0);
  const firstResponse = Promise.withResolvers();
  fakeServer.onRequest(
    "get",
    CHANGES_PATH,
    jest
      .fn(({ query }) => conversation.getChangesPage(query.afterRevision))
      .mockReturnValueOnce(firstResponse.promise),
  );
  await advanceTime(SYNC_INTERVAL_MS);

  await runAndFlush(() => conversation.publishMessage());
  await runAndFlush(() => firstResponse.resolve(firstPage));

  expect(result.current.messages).toMatchObject(conversation.messages);
  expect(result.current.conversation.unreadCount).toBe(6);
});

test("reconnecting fetches every page of changes", async () => {
  const { conversation, result } = await openConversation();
  fakeServer.setReachable(false);
  conversation.addMessages(450);

  await runAndFlush(() => fakeServer.setReachable(true));

  expect(result.current.messages).toHaveLength(450);
});

test("the app does not poll in the background, and synchronizes on foreground", async () => {
  const services = createTestServices();
  const { conversation, result } = await openConversation(services);
  services.appLifecycle.setForeground(false);
  conversation.addMessage({ body: "hi" });
  await advanceTime(SYNC_INTERVAL_MS);
  expect(result.current.bodies).toEqual([]);

  await runAndFlush(() => services.appLifecycle.setForeground(true));

  expect(result.current.bodies).toEqual(["hi"]);
});

test("messaging works when the device reports no network but the server responds", async () => {
  const services = createTestServices();
  services.network.setType("none");
  const { conversation, result } = await openConversation(services);
  conversation.addMessage({ body: "incoming" });

  await runAndFlush(() =>
    sendMessage(conversation.id, { kind: "text", body: "outgoing" }),
  );

  expect(result.current.bodies).toEqual(["incoming", "outgoing"]);
  expect(result.current.statuses).toEqual(["sent", "sent"]);
});

test("opening a conversation refreshes the peer's profile", async () => {
  const conversation = new FakeConversation();
  await startTestSync([conversation]);
  conversation.peer.displayName = "Ana Lima";

  const result = await renderConversation(conversation.id);

  expect(result.current.conversation.peer.displayName).toBe("Ana Lima");
});
