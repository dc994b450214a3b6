import { router } from "expo-router";
import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { getDisplayName } from "../../friends/getDisplayName";
import { UserAvatar } from "../../ui/avatar/UserAvatar";
import { ScalePressable } from "../../ui/ScalePressable";
import { MIN_TOUCH_SIZE } from "../../ui/theme/tokens";
import { useConversationContext } from "../ConversationContext";
import type { Message } from "../data/types";

const AVATAR_SIZE = 32;

interface MessageLayoutProps {
  message: Message;
  isLastInGroup: boolean;
}

/** Aligns `children` to the sender's side, beside the sender's avatar in a group conversation. */
export function MessageLayout({
  message,
  isLastInGroup,
  children,
}: PropsWithChildren<MessageLayoutProps>) {
  const { isGroup } = useConversationContext();
  const { sender, isOutgoing } = message;
  return (
    <View style={styles.row}>
      {isGroup && !isOutgoing && (
        <View
          style={[
            styles.avatar,
            message.reactions.length > 0 && styles.aboveReactions,
          ]}
        >
          {isLastInGroup && (
            <ScalePressable
              aria-label={getDisplayName(sender)}
              hitSlop={(MIN_TOUCH_SIZE - AVATAR_SIZE) / 2}
              onPress={() => router.navigate(`/users/${sender.id}`)}
            >
              <UserAvatar
                userId={sender.id}
                photoUrl={sender.avatarUrl}
                size={AVATAR_SIZE}
              />
            </ScalePressable>
          )}
        </View>
      )}
      <View style={[styles.content, isOutgoing && styles.outgoing]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: 6 },
  avatar: { width: AVATAR_SIZE },
  aboveReactions: { marginBottom: 23 },
  content: { flex: 1, alignItems: "flex-start" },
  outgoing: { alignItems: "flex-end" },
});
