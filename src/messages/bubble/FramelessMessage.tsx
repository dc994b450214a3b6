import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "../../ui/theme/tokens";
import type { Message } from "../data/types";
import { BubbleFrame } from "./BubbleFrame";
import { BubbleHeader } from "./BubbleHeader";
import { BubblePressable } from "./BubblePressable";
import { MessageMetadata } from "./MessageMetadata";

/** Large emoji or a sticker. Only a quote above it gets a bubble. */
export function FramelessMessage({
  message,
  children,
}: PropsWithChildren<{ message: Message }>) {
  const header = <BubbleHeader message={message} />;
  return (
    <>
      {message.replyTo ? (
        <BubbleFrame isOutgoing={message.isOutgoing} isLastInGroup={false}>
          {header}
        </BubbleFrame>
      ) : (
        header
      )}
      <BubblePressable style={styles.content}>
        {children}
        <MessageMetadata message={message} />
      </BubblePressable>
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.xs },
});
