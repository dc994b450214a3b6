import {
  deleteConversation,
  updateConversationSettings,
} from "../conversations/data/actions";
import { getDraft, saveDraft } from "../conversations/data/drafts";
import { subscribeToMediaDeletion } from "../messages/data/mediaDeletion";
import {
  serveConversations,
  startTestSync,
  stopTestSync,
} from "../testing/chatFixtures";
import { createTestServices } from "../testing/createTestServices";
import { FakeConversation } from "../testing/FakeConversation";
import { fakeServer } from "../testing/fakeServer";
import {
  advanceTime,
  renderConversationList,
  runAndFlush,
} from "../testing/renderChatHooks";

jest.useFakeTimers();

let services;
let conversation;
let list;

beforeEach(async () => {
  services = createTestServices();
  conversation = new FakeConversation();
  conversation.addMessages(2);
  await startTestSync([conversation], services);
  list = await renderConversationList();
});

function restartOnline() {
  return runAndFlush(() => {
    stopTestSync();
    fakeServer.setReachable(true);
    return startTestSync([conversation], services);
  });
}

function publishChange() {
  return runAndFlush(() =>
    fakeServer.publishEvent("conversation:changed", {
      conversationId: conversation.id,
    }),
  );
}

test("a setting changed offline applies at once and is sent after a restart", async () => {
  fakeServer.setReachable(false);
  await runAndFlush(() =>
    updateConversationSettings(conversation.id, { muted: true }),
  );
  expect(list.current.conversations).toMatchObject([{ muted: true }]);

  await restartOnline();

  expect(conversation.getState().muted).toBe(true);
});

test("a setting that is reverted during its request ends up reverted", async () => {
  serveConversations([conversation], { responseDelayMs: 100 });
  await runAndFlush(() =>
    updateConversationSettings(conversation.id, { muted: true }),
  );

  await runAndFlush(() =>
    updateConversationSettings(conversation.id, { muted: false }),
  );
  await advanceTime(1_000);

  expect(conversation.getState().muted).toBe(false);
});

test.each(["muted", "archived"])(
  "a conversation %s on another device leaves the tab count",
  async (setting) => {
    expect(list.current.unreadConversationCount).toBe(1);
    conversation.updateSettings({ [setting]: true });

    await publishChange();

    expect(list.current.unreadConversationCount).toBe(0);
  },
);

test("deleting offline spares a message that the device had not received", async () => {
  fakeServer.setReachable(false);
  conversation.addMessage({ body: "new" });
  await runAndFlush(() => deleteConversation(conversation.id));
  expect(list.current.conversations).toEqual([]);

  await restartOnline();

  expect(conversation.getHistory()).toMatchObject([{ body: "new" }]);
  expect(list.current.conversations).toMatchObject([{ unreadCount: 1 }]);
});

test("a conversation that the user has left can be deleted", async () => {
  conversation.isMember = false;
  await publishChange();
  expect(list.current.conversations).toMatchObject([{ isReadOnly: true }]);

  await runAndFlush(() => deleteConversation(conversation.id));
  await restartOnline();

  expect(list.current.conversations).toEqual([]);
});

test("deleting a conversation deletes its attachments, but not its stickers", async () => {
  await runAndFlush(() => {
    conversation.publishMessage({ kind: "image", mediaKey: "photo" });
    conversation.publishMessage({ kind: "sticker", mediaKey: "sticker" });
  });
  const listener = jest.fn();
  const unsubscribe = subscribeToMediaDeletion(listener);

  await runAndFlush(() => deleteConversation(conversation.id));

  unsubscribe();
  expect(listener.mock.calls).toEqual([["photo"]]);
});

test("a draft survives a restart", async () => {
  await runAndFlush(() =>
    ["S", "Se", "See"].forEach((text) => saveDraft(conversation.id, text)),
  );

  await restartOnline();

  expect(getDraft(conversation.id)).toBe("See");
});
