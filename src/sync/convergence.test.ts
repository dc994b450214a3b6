import * as fc from "fast-check";

import {
  deleteConversation,
  markConversationRead,
  updateConversationSettings,
} from "../conversations/data/actions";
import { getRecord } from "../conversations/data/conversationStore";
import { toConversation } from "../conversations/data/toConversation";
import {
  deleteMessage,
  editMessage,
  sendMessage,
  setReaction,
} from "../messages/data/actions";
import { selectMessages } from "../messages/data/messageTable";
import { useOutboxStore } from "../messages/data/outboxStore";
import {
  serveConversations,
  startTestSync,
  stopTestSync,
} from "../testing/chatFixtures";
import { FakeConversation } from "../testing/FakeConversation";
import { fakeServer } from "../testing/fakeServer";
import { fetchHistoryFrom, fetchOlderPage } from "./history";
import { logUnexpectedError } from "./logUnexpectedError";
import { SYNC_INTERVAL_MS } from "./startSyncEngine";
import { getSyncContext } from "./syncContext";

jest.useFakeTimers();

// What other members and the user's other devices do. Each returns its event without sending it.
const SERVER_OPERATIONS = {
  sendAsPeer: (group) => ["message:new", group.addMessage()],
  sendAsUser: (group) => [
    "message:new",
    group.addMessage({ senderId: group.userId }),
  ],
  replyToMessage: (group, { id }) => [
    "message:new",
    group.addMessage({ replyTo: id }),
  ],
  editMessage: (group, { sequence, revision }) => [
    "message:updated",
    group.changeMessage(sequence, { body: `Edit ${revision}` }),
  ],
  addReaction: (group, { sequence }) => [
    "message:updated",
    group.setReaction(sequence, group.peer.id, "👍"),
  ],
  deleteForAll: (group, { sequence }) => [
    "message:updated",
    group.deleteMessage(sequence, "all"),
  ],
  deleteForMe: (group, { sequence }) => [
    "message:updated",
    group.deleteMessage(sequence, "me"),
  ],
  readAsPeer: (group, { sequence, revision }) => [
    "message:status",
    group.addReceipt(group.peers[revision % 2].id, { read: sequence }),
  ],
  readAsUser: (group, { sequence }) => [
    "message:status",
    group.addReceipt(group.userId, { read: sequence }),
  ],
  renameGroup(group, { sequence }) {
    group.title = `Title ${sequence}`;
    return ["message:new", group.addSystemMessage({ type: "title_changed" })];
  },
  toggleMute(group) {
    group.updateSettings({ muted: !group.getState().muted });
    return ["conversation:changed", { conversationId: group.id }];
  },
  clearHistory(group, { sequence }) {
    group.clearHistory(Math.floor(sequence / 2));
    return ["conversation:changed", { conversationId: group.id }];
  },
  removeUser(group) {
    group.isMember = false;
    return ["conversation:changed", { conversationId: group.id }];
  },
  addMember(group) {
    if (!group.isMember) {
      group.isMember = true;
      group.clearHistory();
    }
    return ["message:new", group.addSystemMessage({ type: "members_added" })];
  },
};

const DEVICE_OPERATIONS = {
  sendMessage: ({ id }) => sendMessage(id, { kind: "text", body: "hi" }),
  editMessage: (_group, message) => editMessage(message, "Edited"),
  addReaction: (_group, message) => setReaction(message, "🎉"),
  deleteForMe: (_group, message) => deleteMessage(message, "me"),
  markRead: ({ id }) => markConversationRead(id),
  loadOlderPage: ({ id }) => fetchOlderPage(getSyncContext(), id),
  archiveConversation: ({ id }) =>
    updateConversationSettings(id, { archived: true }),
  deleteConversation: ({ id }) => deleteConversation(id),
  disconnectDevice: () => fakeServer.setReachable(false),
  reconnectDevice: () => fakeServer.setReachable(true),
};

// These discard the stored history, so a frequent one would hide the faults of the others.
const RARE_OPERATIONS = ["removeUser", "deleteConversation", "clearHistory"];

function createOperationArbitrary(operations) {
  return fc.oneof(
    ...Object.keys(operations).map((name) => ({
      arbitrary: fc.constant(name),
      weight: RARE_OPERATIONS.includes(name) ? 1 : 6,
    })),
  );
}

const stepArbitrary = fc.record({
  serverOperation: createOperationArbitrary(SERVER_OPERATIONS),
  deviceOperation: fc.option(createOperationArbitrary(DEVICE_OPERATIONS), {
    freq: 2,
  }),
  messageIndex: fc.nat(40),
  // Counted back from the newest event, so that events are dropped, repeated and reordered.
  deliveredEventOffsets: fc.array(fc.oneof(fc.constant(0), fc.nat(20)), {
    maxLength: 2,
  }),
  // Responses are delayed, so the next step starts while some are in transit.
  durationMs: fc.nat(20),
});

async function runStep(group, events, step) {
  const message = group.messages[step.messageIndex % group.messages.length];
  events.unshift(SERVER_OPERATIONS[step.serverOperation](group, message));
  for (const offset of step.deliveredEventOffsets) {
    fakeServer.publishEvent(...events[offset % events.length]);
  }
  DEVICE_OPERATIONS[step.deviceOperation]?.(group, message)?.catch(
    logUnexpectedError,
  );
  await jest.advanceTimersByTimeAsync(step.durationMs);
}

async function assertConvergence(initialReadSequence, steps) {
  stopTestSync();
  fakeServer.resetState();
  const group = new FakeConversation({}, { title: "Group", otherPeers: [{}] });
  group.maxPageSize = 3;
  const events = group
    .addMessages(12)
    .map((message) => ["message:new", message]);
  group.addReceipt(group.userId, { read: initialReadSequence });
  await startTestSync([group]);
  serveConversations([group], { responseDelayMs: 15 });

  for (const step of steps) {
    await runStep(group, events, step);
  }
  SERVER_OPERATIONS.addMember(group);
  serveConversations([group]);
  fakeServer.setReachable(true);
  await jest.advanceTimersByTimeAsync(SYNC_INTERVAL_MS);

  const record = getRecord(group.id);
  const { title, muted, archived, unreadCount } = toConversation(record, []);
  expect(group.getSnapshot()).toMatchObject({
    ...record.receipts,
    revision: record.cursor,
    lastMessage: record.lastMessage,
    title,
    muted,
    archived,
    unreadCount,
  });
  expect(await loadWholeHistory(group.id)).toEqual(group.getHistory());
  expect(useOutboxStore.getState().entries).not.toContainEqual(
    expect.objectContaining({ status: "sending" }),
  );
}

async function loadWholeHistory(conversationId) {
  const context = getSyncContext();
  await fetchHistoryFrom(context, conversationId, 1);
  return context.database.runTransaction((transaction) =>
    selectMessages(transaction, { conversationId, order: "ASC", limit: 1_000 }),
  );
}

test("a synchronized device equals a fresh fetch after dropped, repeated and reordered events", async () => {
  const stepsArbitrary = fc.array(stepArbitrary, {
    maxLength: 25,
    size: "max",
  });

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(0, 12), stepsArbitrary, assertConvergence),
    { seed: 1, numRuns: 100 },
  );
});
