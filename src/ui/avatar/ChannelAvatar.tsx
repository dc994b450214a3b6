import { AvatarFrame, type AvatarProps } from "./AvatarFrame";
import { getChannelAvatarUri } from "./generatedAvatars";
import { GeneratedImage } from "./GeneratedImage";

interface ChannelAvatarProps extends AvatarProps {
  channelId: string;
}

export function ChannelAvatar({
  channelId,
  ...frameProps
}: ChannelAvatarProps) {
  return (
    <AvatarFrame shape="square" {...frameProps}>
      <GeneratedImage uri={getChannelAvatarUri(channelId)} />
    </AvatarFrame>
  );
}
