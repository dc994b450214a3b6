import { GroupAvatar } from "../ui/avatar/GroupAvatar";
import { UserAvatar } from "../ui/avatar/UserAvatar";
import type { Conversation } from "./data/types";

interface ConversationAvatarProps {
  conversation: Conversation;
  size: number;
  isOnline?: boolean;
}

export function ConversationAvatar({
  conversation,
  size,
  isOnline,
}: ConversationAvatarProps) {
  const { id, type, peer, peers, avatarUrl } = conversation;
  if (type === "group") {
    const members = peers.length > 0 ? peers : [{ id }];
    return <GroupAvatar members={members} photoUrl={avatarUrl} size={size} />;
  }
  return (
    <UserAvatar
      userId={peer?.id ?? id}
      photoUrl={peer?.avatarUrl}
      size={size}
      isOnline={isOnline}
    />
  );
}
