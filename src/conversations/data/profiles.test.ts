import { renderHook } from "@testing-library/react-native";

import { queryClient } from "../../api/queryClient";
import { getUserProfileOptions } from "../../friends/useUserProfile";
import { useMessageSearch } from "../../search/useMessageSearch";
import { startTestSync, stopTestSync } from "../../testing/chatFixtures";
import { createTestServices } from "../../testing/createTestServices";
import { FakeConversation } from "../../testing/FakeConversation";
import { fakeServer } from "../../testing/fakeServer";
import { serveUserProfiles } from "../../testing/friendFixtures";
import {
  advanceTime,
  renderConversation,
  renderConversationList,
  runAndFlush,
} from "../../testing/renderChatHooks";
import { updateProfiles } from "./profiles";

jest.useFakeTimers();

const NEW_PROFILE = { displayName: "Ana Lima", avatarUrl: "/media/new" };

async function startWithMessage(services = createTestServices()) {
  const conversation = new FakeConversation();
  conversation.addMessage({ body: "door 4411" });
  const group = new FakeConversation(conversation.peer, { title: "Lunch" });
  await startTestSync([conversation, group], services);
  const publishRename = () =>
    runAndFlush(() =>
      group.publishMessage({ sender: { ...group.peer, ...NEW_PROFILE } }),
    );
  return { conversation, publishRename };
}

function findConversation(list, { id }) {
  return list.current.conversations.find((item) => item.id === id);
}

test("a sender's new profile replaces the old one in messages, quotes and system events", async () => {
  const group = new FakeConversation({}, { title: "Lunch" });
  const { id: replyTo } = group.addMessage();
  group.addMessage({ senderId: group.userId, replyTo });
  group.addSystemMessage({ type: "admin_granted", users: [group.peer] });
  await startTestSync([group]);
  const result = await renderConversation(group.id);

  Object.assign(group.peer, NEW_PROFILE);
  await runAndFlush(() => group.publishMessage());

  expect(result.current.messages.slice(0, 3)).toMatchObject([
    { sender: NEW_PROFILE },
    { quote: { sender: NEW_PROFILE } },
    { systemEvent: { users: [NEW_PROFILE] } },
  ]);
});

test("a profile from one conversation updates the row of another", async () => {
  const { conversation, publishRename } = await startWithMessage();
  const list = await renderConversationList();

  await publishRename();

  expect(findConversation(list, conversation)).toMatchObject({
    peer: NEW_PROFILE,
    lastMessage: { sender: NEW_PROFILE },
  });
});

test("a fetched profile updates the Chats list", async () => {
  const { conversation } = await startWithMessage();
  const list = await renderConversationList();
  serveUserProfiles([{ ...conversation.peer, ...NEW_PROFILE }]);

  await runAndFlush(() =>
    queryClient.fetchQuery(getUserProfileOptions(conversation.peer.id)),
  );

  expect(findConversation(list, conversation).peer).toMatchObject(NEW_PROFILE);
});

test("search results follow a new profile", async () => {
  const { publishRename } = await startWithMessage();
  const { result } = await renderHook(() => useMessageSearch("door"));
  await advanceTime(1_000);

  await publishRename();
  await advanceTime(1_000);

  expect(result.current.messages).toMatchObject([{ sender: NEW_PROFILE }]);
});

test("a new profile survives an offline restart", async () => {
  const services = createTestServices();
  const { conversation, publishRename } = await startWithMessage(services);
  await publishRename();
  stopTestSync();
  fakeServer.setReachable(false);

  await startTestSync([conversation], services);

  const result = await renderConversation(conversation.id);
  expect(result.current.messages).toMatchObject([{ sender: NEW_PROFILE }]);
});

test("opening a group refreshes a member whom its snapshot omits", async () => {
  const group = new FakeConversation(
    {},
    { title: "Lunch", otherPeers: Array(4).fill({}) },
  );
  const sender = group.peers.at(-1);
  group.addMessage({ sender });
  await startTestSync([group]);
  Object.assign(sender, NEW_PROFILE);

  const result = await renderConversation(group.id);

  expect(result.current.messages).toMatchObject([{ sender: NEW_PROFILE }]);
});

test("a repeated event does not restore the old profile", async () => {
  const { conversation, publishRename } = await startWithMessage();
  const list = await renderConversationList();
  await publishRename();

  await runAndFlush(() =>
    fakeServer.publishEvent("message:new", conversation.messages[0]),
  );

  expect(findConversation(list, conversation).peer).toMatchObject(NEW_PROFILE);
});

test("a late profile does not restore the name of a deleted account", async () => {
  const { conversation } = await startWithMessage();
  const result = await renderConversation(conversation.id);
  const sender = { ...conversation.peer, displayName: "" };
  await runAndFlush(() =>
    fakeServer.publishEvent(
      "message:updated",
      conversation.changeMessage(1, { sender }),
    ),
  );

  await runAndFlush(() => updateProfiles([conversation.peer]));

  expect(result.current.messages).toMatchObject([{ sender }]);
});
