import { useLocalSearchParams } from "expo-router";

import { ConversationScreen } from "../../../../src/conversations/detail/ConversationScreen";

export default function ConversationRoute() {
  const { id, sequence = "" } = useLocalSearchParams<{
    id: string;
    sequence?: string;
  }>();
  const initialSequence = /^[1-9]\d{0,14}$/.test(sequence)
    ? Number(sequence)
    : undefined;
  return (
    <ConversationScreen
      key={`${id}:${sequence}`}
      conversationId={id}
      initialSequence={initialSequence}
    />
  );
}
