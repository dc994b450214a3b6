import { ChannelAvatar } from "../ui/avatar/ChannelAvatar";
import type { ChannelSummary } from "./data/types";

interface ChannelPhotoProps {
  channel: ChannelSummary;
  size: number;
}

export function ChannelPhoto({ channel, size }: ChannelPhotoProps) {
  return (
    <ChannelAvatar
      channelId={channel.id}
      photoUrl={channel.avatarUrl}
      size={size}
    />
  );
}
