import { cleanup } from "@testing-library/react-native";

import { ApiError } from "../api/ApiError";
import { useConversationStore } from "../conversations/data/conversationStore";
import type { Services } from "../services/Services";
import { startSync } from "../sync/startSync";
import { createTestServices } from "./createTestServices";
import type { FakeConversation } from "./FakeConversation";
import { fakeServer } from "./fakeServer";
import { startTestSession } from "./startTestSession";

let stopSync: (() => void) | undefined;

/** Makes `fakeServer` implement the messaging protocol. A test may change `conversations` later. */
export function serveConversations(conversations: FakeConversation[]): void {
  function getConversation(id: string): FakeConversation {
    const conversation = conversations.find((item) => item.id === id);
    if (!conversation) {
      throw new ApiError("not_found", `No conversation has id=${id}`);
    }
    return conversation;
  }

  fakeServer.onRequest("get", "/sync", () => ({
    accountRevision: 0,
    items: conversations.map((conversation) => conversation.getState()),
    nextCursor: null,
  }));
  fakeServer.onRequest("get", "/conversations", ({ query }) => ({
    items: query.ids.split(",").map((id) => getConversation(id).getSnapshot()),
    nextCursor: null,
  }));
  fakeServer.onRequest("get", "/conversations/{id}", ({ path }) =>
    getConversation(path.id).getSnapshot(),
  );
  fakeServer.onRequest(
    "get",
    "/conversations/{id}/messages",
    ({ path, query }) =>
      getConversation(path.id).getHistoryPage(
        query.beforeSequence,
        query.limit,
      ),
  );
  fakeServer.onRequest(
    "get",
    "/conversations/{id}/changes",
    ({ path, query }) =>
      getConversation(path.id).getChangesPage(query.afterRevision),
  );
  fakeServer.onEvent("message:send", (request) =>
    getConversation(request.conversationId).acceptMessage(request),
  );
  fakeServer.onEvent("message:delivered", ({ conversationId, sequence }) => {
    const conversation = getConversation(conversationId);
    return conversation.addReceipt(conversation.userId, {
      delivered: sequence,
    });
  });
  fakeServer.onEvent("message:read", ({ conversationId, sequence }) => {
    const conversation = getConversation(conversationId);
    return conversation.addReceipt(conversation.userId, { read: sequence });
  });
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
