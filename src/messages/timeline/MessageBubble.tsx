import { View } from "react-native";

import { Text } from "../../ui/Text";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { radii, spacing } from "../../ui/theme/tokens";
import type { Message } from "../data/types";
import { isEmojiOnly } from "./isEmojiOnly";
import { MessageMetadata } from "./MessageMetadata";
import { MessageText } from "./MessageText";

const LAST_IN_GROUP_RADIUS = 6;

interface MessageBubbleProps {
  message: Message;
  isLastInGroup: boolean;
}

export function MessageBubble({ message, isLastInGroup }: MessageBubbleProps) {
  const styles = useStyles();
  const body = message.body ?? "";

  if (isEmojiOnly(body)) {
    return (
      <View accessible style={styles.emoji}>
        <Text variant="emoji">{body}</Text>
        <MessageMetadata message={message} />
      </View>
    );
  }
  return (
    <View
      accessible
      style={[
        styles.bubble,
        message.isOutgoing ? styles.outgoing : styles.incoming,
        isLastInGroup &&
          (message.isOutgoing ? styles.lastOutgoing : styles.lastIncoming),
      ]}
    >
      <MessageText message={message} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    maxWidth: "80%",
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radii.bubble,
  },
  incoming: { backgroundColor: colors.incomingBubble },
  outgoing: { backgroundColor: colors.outgoingBubble },
  lastIncoming: { borderBottomStartRadius: LAST_IN_GROUP_RADIUS },
  lastOutgoing: { borderBottomEndRadius: LAST_IN_GROUP_RADIUS },
  emoji: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
}));
