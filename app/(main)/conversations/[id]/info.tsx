import { useLocalSearchParams } from "expo-router";

import { ConversationInfoScreen } from "../../../../src/shell/ConversationInfoScreen";

export default function ConversationInfoRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ConversationInfoScreen key={id} conversationId={id} />;
}
