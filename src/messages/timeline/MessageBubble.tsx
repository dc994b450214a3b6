import { View } from "react-native";

import { Text } from "../../ui/Text";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { radii, spacing } from "../../ui/theme/tokens";
import { UserText } from "../../ui/UserText";
import type { Message } from "../data/types";
import { isEmojiOnly } from "./isEmojiOnly";
import { MessageMetadata } from "./MessageMetadata";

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
      <UserText text={body} align="content" style={styles.body} />
      <MessageMetadata message={message} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The metadata shares the line of a short body and wraps below a long one.
  bubble: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    columnGap: 10,
    maxWidth: "80%",
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radii.bubble,
  },
  incoming: { backgroundColor: colors.incomingBubble },
  outgoing: { backgroundColor: colors.outgoingBubble },
  lastIncoming: { borderBottomStartRadius: LAST_IN_GROUP_RADIUS },
  lastOutgoing: { borderBottomEndRadius: LAST_IN_GROUP_RADIUS },
  body: { flexShrink: 1, maxWidth: "100%" },
  emoji: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
}));
