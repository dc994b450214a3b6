import { type ReactNode, useContext } from "react";
import { StyleSheet, View } from "react-native";

import type { Message } from "../data/types";
import { BubbleContext } from "./BubbleContext";
import { BubbleFrame } from "./BubbleFrame";
import { BubbleHeader } from "./BubbleHeader";
import { BUBBLE_INSET, MEDIA_WIDTH, TEXT_PADDING } from "./bubbleLayout";
import { MessageMetadata } from "./MessageMetadata";
import { MessageText } from "./MessageText";

interface MessageBubbleProps {
  message: Message;
  /** A photo or video, drawn close to the bubble's edge. */
  media?: ReactNode;
  /** Set it when `children` draw `MessageMetadata` themselves. */
  hasOwnMetadata?: boolean;
  /** Other content, padded like text. */
  children?: ReactNode;
}

/** A bubble with the message's header, its content, and its body as text or caption. */
export function MessageBubble({
  message,
  media,
  hasOwnMetadata = false,
  children,
}: MessageBubbleProps) {
  const { isLastInGroup } = useContext(BubbleContext);
  const hasText = Boolean(message.body) || message.deletedForAll;

  return (
    <BubbleFrame
      isOutgoing={message.isOutgoing}
      isLastInGroup={isLastInGroup}
      style={media ? styles.mediaFrame : undefined}
    >
      <BubbleHeader message={message} style={!media && styles.textHeader} />
      {media}
      {children ? <View style={TEXT_PADDING}>{children}</View> : null}
      {hasText && <MessageText message={message} />}
      {!hasText && !hasOwnMetadata && (
        <View style={styles.metadata}>
          <MessageMetadata message={message} />
        </View>
      )}
    </BubbleFrame>
  );
}

const styles = StyleSheet.create({
  mediaFrame: { maxWidth: MEDIA_WIDTH + 2 * BUBBLE_INSET },
  textHeader: { paddingBottom: 0, marginBottom: -3 },
  metadata: {
    paddingHorizontal: TEXT_PADDING.paddingHorizontal,
    paddingVertical: 3,
  },
});
