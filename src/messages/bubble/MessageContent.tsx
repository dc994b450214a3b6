import { Text } from "../../ui/Text";
import type { Message } from "../data/types";
import { FramelessMessage } from "./FramelessMessage";
import { isEmojiOnly } from "./isEmojiOnly";
import { MessageBubble } from "./MessageBubble";

/** Selects the presentation of each message kind. */
export function MessageContent({ message }: { message: Message }) {
  if (message.deletedForAll) {
    return <MessageBubble message={message} />;
  }
  switch (message.kind) {
    case "text":
      return isEmojiOnly(message.body ?? "") ? (
        <FramelessMessage message={message}>
          <Text variant="emoji">{message.body}</Text>
        </FramelessMessage>
      ) : (
        <MessageBubble message={message} />
      );
    default:
      return <MessageBubble message={message} />;
  }
}
