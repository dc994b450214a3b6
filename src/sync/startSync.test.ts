import { randomUUID } from "node:crypto";

import { queryClient } from "../api/queryClient";
import { endSession } from "../auth/session";
import { useSessionStore } from "../auth/sessionStore";
import { sendMessage } from "../messages/data/actions";
import { startApp } from "../shell/startApp";
import { serveConversations } from "../testing/chatFixtures";
import { createTestServices } from "../testing/createTestServices";
import { FakeConversation } from "../testing/FakeConversation";
import { fakeServer } from "../testing/fakeServer";
import {
  advanceTime,
  renderConversationList,
  runAndFlush,
} from "../testing/renderChatHooks";
import { startTestSession } from "../testing/startTestSession";
import { SYNC_INTERVAL_MS } from "./startSyncEngine";

jest.useFakeTimers();

const FRIENDS_KEY = ["account", "friends"];
const PERSISTENCE_DELAY_MS = 2_000;

let services;
let conversation;
let stopApp;

beforeEach(async () => {
  services = createTestServices();
  conversation = new FakeConversation();
  conversation.addMessage({ body: "hi" });
  serveConversations([conversation]);
  await launchApp();
  await runAndFlush(() => startTestSession(services));
});

afterEach(() => runAndFlush(terminateApp));

function launchApp() {
  return runAndFlush(() => {
    stopApp = startApp(services);
  });
}

function terminateApp() {
  stopApp();
  useSessionStore.setState(useSessionStore.getInitialState());
}

async function switchAccount() {
  await runAndFlush(() => endSession(services));
  serveConversations([]);
  fakeServer.setReachable(true);
  await runAndFlush(() => startTestSession(services, { id: randomUUID() }));
}

describe("after a restart", () => {
  test("cached chats are listed before any response", async () => {
    terminateApp();
    fakeServer.onRequest("get", "/sync", () => new Promise(() => undefined));

    await launchApp();

    expect((await renderConversationList()).current).toMatchObject({
      loadState: "ready",
      conversations: [{ lastMessage: { body: "hi" }, unreadCount: 1 }],
    });
  });

  test("a query has its data, although its last refetch failed", async () => {
    queryClient.setQueryData(FRIENDS_KEY, ["Ana"]);
    await queryClient.prefetchQuery({
      queryKey: FRIENDS_KEY,
      queryFn: () => Promise.reject(new Error("No response")),
    });
    await advanceTime(PERSISTENCE_DELAY_MS);
    terminateApp();

    await launchApp();

    expect(queryClient.getQueryData(FRIENDS_KEY)).toEqual(["Ana"]);
  });
});

describe("after a sign-out", () => {
  test("the account's database is deleted", async () => {
    await runAndFlush(() => endSession(services));

    expect(services.databaseStorage.getDatabaseNames()).toEqual([]);
  });

  test("while offline, nothing appears in or is sent by the next account", async () => {
    fakeServer.setReachable(false);
    queryClient.setQueryData(FRIENDS_KEY, ["Ana"]);
    sendMessage(conversation.id, { kind: "text", body: "unsent" });
    await advanceTime(PERSISTENCE_DELAY_MS);

    await switchAccount();
    await advanceTime(SYNC_INTERVAL_MS);

    expect((await renderConversationList()).current.conversations).toEqual([]);
    expect(queryClient.getQueryData(FRIENDS_KEY)).toBeUndefined();
    expect(fakeServer.getEvents("message:send")).toEqual([]);
  });

  test("an event that was being stored does not reach the next account", async () => {
    conversation.publishMessage();

    await switchAccount();

    expect((await renderConversationList()).current.conversations).toEqual([]);
  });
});

describe("account queries", () => {
  beforeEach(() => void queryClient.setQueryData(FRIENDS_KEY, []));

  test("are invalidated by account:changed", async () => {
    await runAndFlush(() =>
      fakeServer.publishEvent("account:changed", { accountRevision: 1 }),
    );

    expect(queryClient.getQueryState(FRIENDS_KEY).isInvalidated).toBe(true);
  });

  test.each([
    { accountRevision: 0, isInvalidated: false },
    { accountRevision: 1, isInvalidated: true },
  ])(
    "have isInvalidated=$isInvalidated after a synchronization with accountRevision=$accountRevision",
    async ({ accountRevision, isInvalidated }) => {
      fakeServer.onRequest("get", "/sync", {
        accountRevision,
        items: [],
        nextCursor: null,
      });

      await advanceTime(SYNC_INTERVAL_MS);

      expect(queryClient.getQueryState(FRIENDS_KEY)).toMatchObject({
        isInvalidated,
      });
    },
  );
});
