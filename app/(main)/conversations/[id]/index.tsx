import { useLocalSearchParams } from "expo-router";

import { ConversationScreen } from "../../../../src/conversations/detail/ConversationScreen";

export default function ConversationRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ConversationScreen key={id} conversationId={id} />;
}
