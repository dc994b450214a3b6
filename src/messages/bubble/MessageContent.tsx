import { StyleSheet } from "react-native";

import { CallMessageCard } from "../../calls/timeline/CallMessageCard";
import { FileCard } from "../../media/FileCard";
import { MediaPreview } from "../../media/MediaPreview";
import { StickerMessage } from "../../stickers/StickerMessage";
import { Text } from "../../ui/Text";
import { VoiceMessage } from "../../voiceNotes/VoiceMessage";
import type { Message } from "../data/types";
import { MEDIA_WIDTH } from "./bubbleLayout";
import { FramelessMessage } from "./FramelessMessage";
import { isEmojiOnly } from "./isEmojiOnly";
import { MessageBubble } from "./MessageBubble";
import { MessageMediaHost } from "./MessageMediaHost";

export function MessageContent({ message }: { message: Message }) {
  const content = <ContentByKind message={message} />;
  return message.kind === "text" ? (
    content
  ) : (
    <MessageMediaHost message={message}>{content}</MessageMediaHost>
  );
}

/** Selects the presentation of each message kind. */
function ContentByKind({ message }: { message: Message }) {
  const media = message.media ?? message.attachment;
  if (message.deletedForAll) {
    return <MessageBubble message={message} />;
  }
  switch (message.kind) {
    case "text":
      return isEmojiOnly(message.body ?? "") ? (
        <FramelessMessage message={message}>
          <Text variant="emoji" allowFontScaling={false}>
            {message.body}
          </Text>
        </FramelessMessage>
      ) : (
        <MessageBubble message={message} />
      );
    case "image":
    case "animation":
    case "video":
      return (
        <MessageBubble
          message={message}
          media={media && <MediaPreview media={media} style={styles.preview} />}
        />
      );
    case "file":
      return (
        <MessageBubble message={message}>
          {media && <FileCard media={media} />}
        </MessageBubble>
      );
    case "call":
      return (
        <MessageBubble message={message}>
          <CallMessageCard message={message} />
        </MessageBubble>
      );
    case "voice":
      return (
        <MessageBubble
          message={message}
          media={<VoiceMessage message={message} />}
          hasOwnMetadata
        />
      );
    case "sticker":
      return <StickerMessage message={message} />;
    default:
      return <MessageBubble message={message} />;
  }
}

const styles = StyleSheet.create({
  preview: { width: MEDIA_WIDTH, maxWidth: "100%", borderRadius: 18 },
});
