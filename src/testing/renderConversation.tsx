import { screen, waitFor } from "@testing-library/react-native";

import { ConversationScreen } from "../conversations/detail/ConversationScreen";
import { startTestSync } from "./chatFixtures";
import { createTestServices } from "./createTestServices";
import { FakeConversation } from "./FakeConversation";
import { fakeServer } from "./fakeServer";
import { createUserProfile, serveUserProfiles } from "./friendFixtures";
import { renderScreen } from "./renderScreen";

/** Opens `conversation` on the real data layer. */
export async function renderConversation(
  conversation: FakeConversation,
  otherConversations: FakeConversation[] = [],
) {
  const services = createTestServices();
  await startTestSync([conversation, ...otherConversations], services);
  const result = await renderScreen(
    <ConversationScreen conversationId={conversation.id} />,
    { services },
  );
  await (conversation.messages.length > 0
    ? screen.findAllByTestId("message")
    : screen.findByText(/No messages yet/));
  return result;
}

export function createFriendConversation(
  messageFields = {},
  group = undefined,
) {
  const conversation = new FakeConversation({ displayName: "Ana" }, group);
  conversation.addMessage({ body: "Door 4411", ...messageFields });
  serveUserProfiles([
    { ...createUserProfile("Ana", "friend"), ...conversation.peer },
  ]);
  return conversation;
}

export async function expectSentMessage(fields) {
  await waitFor(() =>
    expect(fakeServer.getEvents("message:send")).toMatchObject([fields]),
  );
}
