import { ApiError } from "../../api/ApiError";
import { startTestSync, stopTestSync } from "../../testing/chatFixtures";
import { createTestServices } from "../../testing/createTestServices";
import { FakeConversation } from "../../testing/FakeConversation";
import { fakeServer } from "../../testing/fakeServer";
import {
  advanceTime,
  renderConversation,
  runAndFlush,
} from "../../testing/renderChatHooks";
import { discardMessage, retryMessage, sendMessage } from "./actions";
import { MAX_OUTBOX_AGE_MS } from "./outbox";
import { useOutboxStore } from "./outboxStore";

jest.useFakeTimers();

function sendText(conversation, ...bodies) {
  return runAndFlush(() =>
    bodies.forEach((body) =>
      sendMessage(conversation.id, { kind: "text", body }),
    ),
  );
}

/** Returns the server's `message:send` handler as a mock. */
function mockSendHandler(conversation) {
  const handler = jest.fn((request) => conversation.acceptMessage(request));
  fakeServer.onEvent("message:send", handler);
  return handler;
}

async function openConversation(services = createTestServices()) {
  const conversation = new FakeConversation();
  await startTestSync([conversation], services);
  return { conversation, result: await renderConversation(conversation.id) };
}

test("a message is in the store before any I/O", async () => {
  const conversation = new FakeConversation();
  await startTestSync([conversation]);

  sendMessage(conversation.id, { kind: "text", body: "hi" });

  expect(useOutboxStore.getState().entries).toMatchObject([
    { request: { body: "hi" }, status: "sending" },
  ]);
});

test("an offline message is sending, and is sent on reconnection", async () => {
  const { conversation, result } = await openConversation();
  fakeServer.setReachable(false);
  await sendText(conversation, "hi");
  expect(result.current.statuses).toEqual(["sending"]);

  await runAndFlush(() => fakeServer.setReachable(true));

  expect(result.current.statuses).toEqual(["sent"]);
});

test("a resend after a lost acknowledgement leaves one row and one bubble", async () => {
  const { conversation, result } = await openConversation();
  const handler = mockSendHandler(conversation).mockImplementationOnce(
    (request) => {
      conversation.acceptMessage(request);
      throw new ApiError("offline", "The acknowledgement is lost");
    },
  );
  // Otherwise the synchronization on reconnection finds the message before the resend.
  fakeServer.onRequest("get", "/sync", () => new Promise(() => undefined));

  await sendText(conversation, "hi");
  await advanceTime(1_000);

  expect(handler).toHaveBeenCalledTimes(2);
  expect(conversation.messages).toHaveLength(1);
  expect(result.current.messages).toMatchObject([
    { body: "hi", status: "sent" },
  ]);
});

test("an event that precedes the acknowledgement replaces the bubble", async () => {
  const { conversation, result } = await openConversation();
  mockSendHandler(conversation).mockImplementationOnce((request) => {
    fakeServer.publishEvent("message:new", conversation.acceptMessage(request));
    return new Promise(() => undefined);
  });

  await sendText(conversation, "hi");

  expect(result.current.statuses).toEqual(["sent"]);
});

test("messages sent on a dead socket are sent in order after a restart", async () => {
  const conversation = new FakeConversation();
  const services = createTestServices();
  await startTestSync([conversation], services);
  fakeServer.onEvent("message:send", () => new Promise(() => undefined));
  await sendText(conversation, "first", "second");
  stopTestSync();

  await runAndFlush(() => startTestSync([conversation], services));

  expect(conversation.messages).toMatchObject([
    { body: "first" },
    { body: "second" },
  ]);
});

test("an unacknowledged message delays its own conversation only", async () => {
  const conversations = [new FakeConversation(), new FakeConversation()];
  await startTestSync(conversations);
  fakeServer.onEvent("message:send", () => new Promise(() => undefined));

  await sendText(conversations[0], "first", "second");
  await sendText(conversations[1], "other");

  expect(fakeServer.getEvents("message:send")).toMatchObject([
    { body: "first" },
    { body: "other" },
  ]);
});

test("a transient server error is retried without reordering", async () => {
  const { conversation, result } = await openConversation();
  mockSendHandler(conversation).mockReturnValue(
    new ApiError("rate_limited", "Too many events"),
  );
  await sendText(conversation, "first", "second");
  expect(result.current.statuses).toEqual(["sending", "sending"]);

  mockSendHandler(conversation);
  await advanceTime(5_000);

  expect(conversation.messages).toMatchObject([
    { body: "first" },
    { body: "second" },
  ]);
});

test("a rejected message fails at once, and the next one is sent", async () => {
  const { conversation, result } = await openConversation();
  mockSendHandler(conversation).mockReturnValueOnce(
    new ApiError("recipient_unavailable", "Blocked"),
  );

  await sendText(conversation, "first", "second");

  expect(result.current.messages).toMatchObject([
    { body: "second", status: "sent" },
    { body: "first", status: "failed", errorCode: "recipient_unavailable" },
  ]);
});

describe("a message that is unsent after 24 hours", () => {
  async function expireMessage(services = createTestServices()) {
    const { conversation, result } = await openConversation(services);
    fakeServer.setReachable(false);
    await sendText(conversation, "hi");
    jest.setSystemTime(Date.now() + MAX_OUTBOX_AGE_MS);
    await advanceTime(1_000);
    return { conversation, result, messageId: result.current.messages[0].id };
  }

  function restartOnline(conversation, services) {
    return runAndFlush(() => {
      stopTestSync();
      fakeServer.setReachable(true);
      return startTestSync([conversation], services);
    });
  }

  test("fails while still offline", async () => {
    const { result } = await expireMessage();

    expect(result.current.messages).toMatchObject([
      { status: "failed", errorCode: null },
    ]);
  });

  test("stays failed and unsent after a restart", async () => {
    const services = createTestServices();
    const { conversation, result } = await expireMessage(services);

    await restartOnline(conversation, services);

    expect(result.current.statuses).toEqual(["failed"]);
    expect(conversation.messages).toEqual([]);
  });

  test("keeps its id when retried", async () => {
    const { result, messageId } = await expireMessage();
    await runAndFlush(() => fakeServer.setReachable(true));

    await runAndFlush(() => retryMessage(messageId));

    expect(result.current.messages).toMatchObject([
      { id: messageId, status: "sent" },
    ]);
  });

  test("does not return after it is discarded", async () => {
    const services = createTestServices();
    const { conversation, result, messageId } = await expireMessage(services);

    await runAndFlush(() => discardMessage(messageId));
    await restartOnline(conversation, services);

    expect(result.current.messages).toEqual([]);
  });
});
