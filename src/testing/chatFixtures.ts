import { cleanup } from "@testing-library/react-native";

import { ApiError } from "../api/ApiError";
import { useConversationStore } from "../conversations/data/conversationStore";
import type { Services } from "../services/Services";
import { startSync } from "../sync/startSync";
import { createTestServices } from "./createTestServices";
import type { FakeConversation } from "./FakeConversation";
import { fakeServer } from "./fakeServer";
import { startTestSession } from "./startTestSession";

const CONVERSATION_HANDLERS = {
  "get /conversations/{id}": (conversation) => conversation.getSnapshot(),
  "delete /conversations/{id}": (conversation, { query }) =>
    conversation.clearHistory(query.throughSequence),
  "patch /conversations/{id}/settings": (conversation, { body }) =>
    conversation.updateSettings(body),
  "get /conversations/{id}/members": (conversation) => ({
    items: conversation.getMembers(),
    nextCursor: null,
  }),
  "get /conversations/{id}/messages": (conversation, { query }) =>
    conversation.getHistoryPage(query.beforeSequence, query.limit),
  "get /conversations/{id}/changes": (conversation, { query }) =>
    conversation.getChangesPage(query.afterRevision),
};

const MESSAGE_HANDLERS = {
  "patch /messages/{id}": (conversation, { sequence, body }) =>
    conversation.changeMessage(sequence, {
      ...body,
      editedAt: new Date().toISOString(),
    }),
  "delete /messages/{id}": (conversation, { sequence, query }) =>
    conversation.deleteMessage(sequence, query.scope),
  "put /messages/{id}/reaction": (conversation, { sequence, body }) =>
    conversation.setReaction(sequence, conversation.userId, body.emoji),
  "delete /messages/{id}/reaction": (conversation, { sequence }) =>
    conversation.setReaction(sequence, conversation.userId, null),
};

const EVENT_HANDLERS = {
  "message:send": (conversation, request) =>
    conversation.acceptMessage(request),
  "message:delivered": (conversation, { sequence }) =>
    conversation.addReceipt(conversation.userId, { delivered: sequence }),
  "message:read": (conversation, { sequence }) =>
    conversation.addReceipt(conversation.userId, { read: sequence }),
};

let stopSync: (() => void) | undefined;

/**
 * Makes `fakeServer` implement the messaging protocol. A test may change `conversations` later.
 * With `responseDelayMs`, a response is computed at once and is stale when it arrives.
 */
export function serveConversations(
  conversations: FakeConversation[],
  { responseDelayMs = 0 } = {},
): void {
  function findConversation(predicate): FakeConversation {
    const conversation = conversations.find(predicate);
    if (!conversation?.isMember) {
      throw new ApiError("not_found", "No conversation matches");
    }
    return conversation;
  }

  async function delayResponse(response) {
    if (responseDelayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, responseDelayMs));
    }
    return response;
  }

  fakeServer.onRequest("get", "/sync", () =>
    delayResponse({
      accountRevision: 0,
      items: conversations
        .filter(({ isMember }) => isMember)
        .map((conversation) => conversation.getState()),
      nextCursor: null,
    }),
  );
  fakeServer.onRequest("get", "/conversations", ({ query }) => ({
    items: conversations
      .filter(({ id }) => query.ids.includes(id))
      .map((conversation) => conversation.getSnapshot()),
    nextCursor: null,
  }));
  for (const [route, handler] of Object.entries(CONVERSATION_HANDLERS)) {
    fakeServer.onRequest(...route.split(" "), (request) =>
      delayResponse(
        handler(
          findConversation(({ id }) => id === request.path.id),
          request,
        ),
      ),
    );
  }
  for (const [route, handler] of Object.entries(MESSAGE_HANDLERS)) {
    fakeServer.onRequest(...route.split(" "), (request) => {
      const conversation = findConversation((item) =>
        item.findMessage(request.path.id),
      );
      const { sequence } = conversation.findMessage(request.path.id);
      return delayResponse(handler(conversation, { ...request, sequence }));
    });
  }
  for (const [name, handler] of Object.entries(EVENT_HANDLERS)) {
    fakeServer.onEvent(name, (payload) =>
      delayResponse(
        handler(
          findConversation(({ id }) => id === payload.conversationId),
          payload,
        ),
      ),
    );
  }
}

/** Signs the test user in and runs the real data layer. Resolves once the list has loaded or failed. */
export async function startTestSync(
  conversations: FakeConversation[],
  services: Services = createTestServices(),
): Promise<void> {
  serveConversations(conversations);
  await startTestSession(services);
  fakeServer.connectClient();
  stopSync = startSync(services);
  await new Promise<void>((resolve) => {
    const unsubscribe = useConversationStore.subscribe(({ loadState }) => {
      if (loadState !== "loading") {
        unsubscribe();
        resolve();
      }
    });
  });
}

/** Stops the data layer. Its database stays in `services.databaseStorage` unless the session has ended. */
export function stopTestSync(): void {
  stopSync?.();
  stopSync = undefined;
}

// Unmounting first keeps the store resets from updating components outside `act`.
afterEach(async () => {
  await cleanup();
  stopTestSync();
});
