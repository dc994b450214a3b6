import { UserIcon } from "phosphor-react-native/src/icons/User";

import { GroupAvatar } from "../ui/avatar/GroupAvatar";
import { UserAvatar } from "../ui/avatar/UserAvatar";
import { IconCircle } from "../ui/IconCircle";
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
  if (!peer) {
    return <IconCircle icon={UserIcon} hue="neutral" size={size} />;
  }
  return (
    <UserAvatar
      userId={peer.id}
      photoUrl={peer.avatarUrl}
      size={size}
      isOnline={isOnline}
    />
  );
}
