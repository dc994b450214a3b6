import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import { spacing } from "../../ui/theme/tokens";
import type { Message } from "../data/types";
import { MessageBubble } from "./MessageBubble";
import { SendFailureNotice } from "./SendFailureNotice";
import { useEnteringStyle } from "./useEnteringStyle";

interface MessageRowProps {
  message: Message;
  isLastInGroup: boolean;
  /** The message arrived while the timeline was open. */
  isNew: boolean;
}

export const MessageRow = memo(function MessageRow({
  message,
  isLastInGroup,
  isNew,
}: MessageRowProps) {
  const enteringStyle = useEnteringStyle(isNew);
  return (
    <Animated.View
      testID="message"
      style={[
        styles.row,
        message.isOutgoing && styles.outgoing,
        isLastInGroup && styles.lastInGroup,
        enteringStyle,
      ]}
    >
      <MessageBubble message={message} isLastInGroup={isLastInGroup} />
      {message.status === "failed" && <SendFailureNotice message={message} />}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  row: {
    alignItems: "flex-start",
    paddingHorizontal: spacing.gutter,
    paddingBottom: 3,
  },
  outgoing: { alignItems: "flex-end" },
  lastInGroup: { paddingBottom: 10 },
});
