import { type ComponentRef, memo, useRef } from "react";
import { Keyboard, View } from "react-native";
import Animated from "react-native-reanimated";
import { useStore } from "zustand";

import { triggerHaptic } from "../../ui/haptics";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { spacing } from "../../ui/theme/tokens";
import { applyOpacity } from "../../ui/theme/tones";
import { BubbleContext } from "../bubble/BubbleContext";
import { MessageContent } from "../bubble/MessageContent";
import { useConversationContext } from "../ConversationContext";
import type { Message } from "../data/types";
import { canRespond, listMessageActions } from "../menu/listMessageActions";
import { ReactionList } from "../reactions/ReactionList";
import { MessageLayout } from "./MessageLayout";
import { ReplySwipeable } from "./ReplySwipeable";
import { SendFailureNotice } from "./SendFailureNotice";
import { useEnteringStyle } from "./useEnteringStyle";

interface MessageRowProps {
  message: Message;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
  /** The message arrived while the timeline was open. */
  isNew: boolean;
}

export const MessageRow = memo(function MessageRow({
  message,
  isFirstInGroup,
  isLastInGroup,
  isNew,
}: MessageRowProps) {
  const styles = useStyles();
  const enteringStyle = useEnteringStyle(isNew);
  const contentRef = useRef<ComponentRef<typeof View>>(null);
  const context = useConversationContext();
  const { interactionStore } = context;
  const isHighlighted = useStore(
    interactionStore,
    ({ highlightedSequence }) =>
      highlightedSequence !== null && highlightedSequence === message.sequence,
  );

  function openMenu(): void {
    if (listMessageActions(message, context).length === 0) {
      return;
    }
    triggerHaptic("longPress");
    contentRef.current?.measureInWindow((_x, anchorY) =>
      interactionStore.setState({ anchorY }),
    );
    interactionStore.setState({
      overlayType: "menu",
      selectedMessageId: message.id,
    });
    Keyboard.dismiss();
  }

  const startReply = canRespond(message, context)
    ? () =>
        interactionStore.setState({ composerMode: { type: "reply", message } })
    : undefined;
  const hasSenderName =
    context.isGroup && !message.isOutgoing && isFirstInGroup;

  return (
    <Animated.View
      testID="message"
      style={[isLastInGroup && styles.lastInGroup, enteringStyle]}
    >
      <ReplySwipeable onReply={startReply}>
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.content, isHighlighted && styles.highlighted]}
        >
          <BubbleContext
            value={{ hasSenderName, isLastInGroup, openMenu, startReply }}
          >
            <MessageLayout message={message} isLastInGroup={isLastInGroup}>
              <MessageContent message={message} />
              {message.reactions.length > 0 && (
                <ReactionList message={message} />
              )}
              {message.status === "failed" && (
                <SendFailureNotice message={message} />
              )}
            </MessageLayout>
          </BubbleContext>
        </View>
      </ReplySwipeable>
    </Animated.View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    paddingHorizontal: spacing.gutter,
    paddingTop: 1,
    paddingBottom: 2,
  },
  highlighted: { backgroundColor: applyOpacity(colors.accent.fill, 0.16) },
  lastInGroup: { paddingBottom: 7 },
}));
