import * as fc from "fast-check";

import { markConversationRead } from "../conversations/data/actions";
import { getRecord } from "../conversations/data/conversationStore";
import { sendMessage } from "../messages/data/actions";
import { selectMessages } from "../messages/data/messageTable";
import { useOutboxStore } from "../messages/data/outboxStore";
import { startTestSync, stopTestSync } from "../testing/chatFixtures";
import { FakeConversation } from "../testing/FakeConversation";
import { fakeServer } from "../testing/fakeServer";
import { SYNC_INTERVAL_MS } from "./startSyncEngine";
import { getSyncContext } from "./syncContext";

jest.useFakeTimers();

// An operation on the server only records its event. `deliverEvent` sends any recorded event at
// any later time, so events are dropped, repeated and reordered.
const OPERATIONS = {
  sendFromPeer: ({ conversation, events }) =>
    events.push(["message:new", conversation.addMessage()]),
  sendFromOtherDevice: ({ conversation, events }) =>
    events.push([
      "message:new",
      conversation.addMessage({ senderId: conversation.userId }),
    ]),
  readAsPeer: ({ conversation, events }, read) =>
    events.push([
      "message:status",
      conversation.addReceipt(conversation.peer.id, { read }),
    ]),
  readOnOtherDevice: ({ conversation, events }, read) =>
    events.push([
      "message:status",
      conversation.addReceipt(conversation.userId, { read }),
    ]),
  deliverEvent: ({ events }, index) =>
    fakeServer.publishEvent(...events.at(-(index % events.length) - 1)),
  sendFromDevice: ({ conversation }) =>
    sendMessage(conversation.id, { kind: "text", body: "hi" }),
  readOnDevice: ({ conversation }) => markConversationRead(conversation.id),
  disconnectDevice: () => fakeServer.setReachable(false),
  reconnectDevice: () => fakeServer.setReachable(true),
};

const stepArbitrary = fc.record({
  operation: fc.constantFrom(...Object.keys(OPERATIONS)),
  argument: fc.nat(12),
  // Starts the next step at an arbitrary point of the work that this one caused.
  microtaskCount: fc.nat(200),
});

async function runMicrotasks(count) {
  for (let index = 0; index < count; index += 1) {
    await Promise.resolve();
  }
}

async function getDeviceState(conversationId) {
  const messages = await getSyncContext().database.runTransaction(
    (transaction) =>
      selectMessages(transaction, { conversationId, limit: 1_000 }),
  );
  const { receipts, cursor, lastMessage, unreadCount } =
    getRecord(conversationId);
  return {
    ...receipts,
    revision: cursor,
    lastMessage,
    unreadCount,
    messages: messages.reverse(),
  };
}

async function assertConvergence(steps) {
  stopTestSync();
  fakeServer.resetState();
  const conversation = new FakeConversation();
  const events = conversation
    .addMessages(3)
    .map((message) => ["message:new", message]);
  await startTestSync([conversation]);

  for (const { operation, argument, microtaskCount } of steps) {
    OPERATIONS[operation]({ conversation, events }, argument);
    await runMicrotasks(microtaskCount);
  }
  fakeServer.setReachable(true);
  await jest.advanceTimersByTimeAsync(SYNC_INTERVAL_MS);

  expect({
    ...conversation.getSnapshot(),
    messages: conversation.messages,
  }).toMatchObject(await getDeviceState(conversation.id));
  expect(useOutboxStore.getState().entries).toEqual([]);
}

test("a device converges on the server's state after dropped, repeated and reordered events", async () => {
  const stepsArbitrary = fc.array(stepArbitrary, {
    maxLength: 40,
    size: "max",
  });

  await fc.assert(fc.asyncProperty(stepsArbitrary, assertConvergence), {
    seed: 1,
    numRuns: 100,
  });
});
