/** Runs the app's data layer. Its stores are module state, so each device is a process. */
import { randomUUID } from "node:crypto";

import { authorizeRequests, setServerUrl } from "../../src/api/client";
import { connectSocket } from "../../src/api/socket";
import { markConversationRead } from "../../src/conversations/data/actions";
import {
  getRecord,
  useConversationStore,
} from "../../src/conversations/data/conversationStore";
import { Database } from "../../src/database/Database";
import { sendMessage } from "../../src/messages/data/actions";
import { selectMessages } from "../../src/messages/data/messageTable";
import { useOutboxStore } from "../../src/messages/data/outboxStore";
import { startSyncEngine } from "../../src/sync/startSyncEngine";
import { createMemoryDatabaseStorage } from "../../src/testing/createMemoryDatabaseStorage";

const { serverUrl, token, user } = JSON.parse(process.env.DEVICE_OPTIONS);
const database = new Database(createMemoryDatabaseStorage(), "account.db");

function onUnauthorized() {
  console.error(`A fault signed out user id=${user.id}`);
  process.exit(1);
}

const COMMANDS = {
  getLoadState: () => useConversationStore.getState().loadState,
  getOutboxStatuses: () =>
    useOutboxStore
      .getState()
      .entries.map(({ status, errorCode }) => errorCode ?? status),
  sendMessages: (messages) =>
    messages.forEach(({ conversationId, body }) =>
      sendMessage(conversationId, { kind: "text", body }),
    ),
  markConversationRead,
  async readConversation(conversationId) {
    const messages = await database.runTransaction((transaction) =>
      selectMessages(transaction, {
        conversationId,
        order: "ASC",
        limit: Number.MAX_SAFE_INTEGER,
      }),
    );
    const { receipts, cursor, unreadCount } = getRecord(conversationId);
    return {
      state: { ...receipts, revision: cursor, unreadCount },
      messages: messages.map(({ id, sequence, body }) => ({
        id,
        sequence,
        body,
      })),
    };
  },
};

setServerUrl(serverUrl);
authorizeRequests(token, onUnauthorized);
startSyncEngine(
  { user, database, generateId: randomUUID },
  { isForeground: () => true, subscribe: () => () => undefined },
);
connectSocket({ serverUrl, token, onUnauthorized });

process.on("message", async ({ name, argument }) =>
  process.send({ result: await COMMANDS[name](argument) }),
);
process.on("disconnect", () => process.exit());
