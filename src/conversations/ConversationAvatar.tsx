import { UserAvatar } from "../ui/avatar/UserAvatar";
import type { Conversation } from "./data/types";

interface ConversationAvatarProps {
  conversation: Conversation;
  size: number;
}

export function ConversationAvatar({
  conversation,
  size,
}: ConversationAvatarProps) {
  return (
    <UserAvatar userId={conversation.peer?.id ?? conversation.id} size={size} />
  );
}
