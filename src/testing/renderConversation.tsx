import { screen } from "@testing-library/react-native";

import { ConversationScreen } from "../conversations/detail/ConversationScreen";
import { startTestSync } from "./chatFixtures";
import { createTestServices } from "./createTestServices";
import type { FakeConversation } from "./FakeConversation";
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
