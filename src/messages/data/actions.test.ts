import { ApiError } from "../../api/ApiError";
import { syncConversation } from "../../conversations/data/actions";
import { startTestSync } from "../../testing/chatFixtures";
import { FakeConversation } from "../../testing/FakeConversation";
import { fakeServer } from "../../testing/fakeServer";
import {
  renderConversation,
  renderConversationList,
  runAndFlush,
} from "../../testing/renderChatHooks";
import {
  deleteMessage,
  editMessage,
  forwardMessage,
  sendMessage,
  setReaction,
} from "./actions";

jest.useFakeTimers();

async function openConversation(otherConversations = []) {
  const conversation = new FakeConversation();
  conversation.addMessage({ body: "door 4411" });
  await startTestSync([conversation, ...otherConversations]);
  const result = await renderConversation(conversation.id);
  return { conversation, result, message: result.current.messages[0] };
}

test("an unsent reply shows its quote", async () => {
  const { conversation, result, message } = await openConversation();
  fakeServer.setReachable(false);

  await runAndFlush(() =>
    sendMessage(
      conversation.id,
      { kind: "text", body: "thanks" },
      { quotedMessage: message },
    ),
  );

  expect(result.current.messages[1]).toMatchObject({
    status: "sending",
    replyTo: message.id,
    quote: { body: "door 4411" },
  });
});

test("a forward sends a marked copy to each conversation", async () => {
  const targets = [new FakeConversation(), new FakeConversation()];
  const { message } = await openConversation(targets);

  await runAndFlush(() =>
    forwardMessage(
      message,
      targets.map(({ id }) => id),
    ),
  );

  const copy = { body: "door 4411", isForwarded: true };
  expect(targets).toMatchObject([{ messages: [copy] }, { messages: [copy] }]);
});

test("an edit shows at once, and is withdrawn when it is rejected", async () => {
  const { result, message } = await openConversation();
  const response = Promise.withResolvers();
  fakeServer.onRequest("patch", "/messages/{id}", () => response.promise);
  const onError = jest.fn();
  await runAndFlush(() => void editMessage(message, "door 12").catch(onError));
  expect(result.current.bodies).toEqual(["door 12"]);

  await runAndFlush(() =>
    response.resolve(new ApiError("edit_window_expired", "Too late")),
  );

  expect(result.current.bodies).toEqual(["door 4411"]);
  expect(onError).toHaveBeenCalled();
});

test("the later of two quick reactions remains", async () => {
  const { conversation, result, message } = await openConversation();

  await runAndFlush(() =>
    Promise.all([setReaction(message, "👍"), setReaction(message, "🎉")]),
  );

  expect(result.current.messages[0].reactions).toEqual([
    { emoji: "🎉", userIds: [conversation.userId] },
  ]);
});

test("a message deleted for me is not restored by a late event", async () => {
  const { conversation, result, message } = await openConversation();
  const [lateMessage] = conversation.messages;
  await runAndFlush(() => deleteMessage(message, "me"));

  await runAndFlush(() => fakeServer.publishEvent("message:new", lateMessage));

  expect(result.current.messages).toEqual([]);
});

test("a former member deletes a message without a request", async () => {
  const { conversation, result, message } = await openConversation();
  conversation.isMember = false;
  await runAndFlush(() => syncConversation(conversation.id));

  await runAndFlush(() => deleteMessage(message, "me"));

  expect(result.current.messages).toEqual([]);
});

test("deleting for all removes the text from quotes too", async () => {
  const { conversation, result, message } = await openConversation();
  await runAndFlush(() => conversation.publishMessage({ replyTo: message.id }));

  await runAndFlush(() =>
    fakeServer.publishEvent(
      "message:updated",
      conversation.deleteMessage(1, "all"),
    ),
  );

  expect(JSON.stringify(result.current)).not.toContain("door 4411");
});

test("the row and tab counts are 0 after the sender deletes the only unread message", async () => {
  const { conversation } = await openConversation();
  const list = await renderConversationList();

  await runAndFlush(() =>
    fakeServer.publishEvent(
      "message:updated",
      conversation.deleteMessage(1, "all"),
    ),
  );

  expect(list.current).toMatchObject({
    conversations: [{ unreadCount: 0 }],
    unreadConversationCount: 0,
  });
});
