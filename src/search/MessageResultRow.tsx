import { router } from "expo-router";
import { memo } from "react";
import { View } from "react-native";

import { useCurrentUser } from "../auth/sessionStore";
import { ConversationAvatar } from "../conversations/ConversationAvatar";
import type { Conversation } from "../conversations/data/types";
import { getConversationTitle } from "../conversations/getConversationTitle";
import { ConversationPreview } from "../conversations/list/ConversationPreview";
import { getSenderPrefix } from "../conversations/list/getSenderPrefix";
import { rowStyles } from "../conversations/list/rowStyles";
import { RowTimestamp } from "../conversations/list/RowTimestamp";
import { formatListTimestamp } from "../i18n/formatting";
import type { ServerMessage } from "../messages/data/types";
import { HighlightPressable } from "../ui/HighlightPressable";
import { TextSpan } from "../ui/TextSpan";
import { useTheme } from "../ui/theme/useTheme";
import { UserText } from "../ui/UserText";
import { buildSnippet } from "./buildSnippet";

interface MessageResultRowProps {
  message: ServerMessage;
  conversation: Conversation;
  highlightedTerm: string;
}

export const MessageResultRow = memo(function MessageResultRow({
  message,
  conversation,
  highlightedTerm,
}: MessageResultRowProps) {
  const { colors } = useTheme();
  const isOutgoing = useCurrentUser().id === message.senderId;
  const text = message.body ?? "";
  const snippet = buildSnippet(text, highlightedTerm);
  const prefix =
    isOutgoing || conversation.type === "group"
      ? getSenderPrefix({ sender: message.sender, isOutgoing })
      : undefined;

  return (
    <HighlightPressable
      onPress={() =>
        router.navigate(
          `/conversations/${conversation.id}?sequence=${message.sequence}`,
        )
      }
      style={rowStyles.row}
    >
      <ConversationAvatar conversation={conversation} size={52} />
      <View style={rowStyles.lines}>
        <View style={rowStyles.line}>
          <UserText
            text={getConversationTitle(conversation)}
            variant="bodyStrong"
            numberOfLines={1}
            style={rowStyles.title}
          />
          <RowTimestamp text={formatListTimestamp(message.createdAt)} />
        </View>
        <View style={rowStyles.line}>
          <ConversationPreview preview={{ prefix, text, tone: "muted" }}>
            {snippet.prefix}
            <TextSpan
              tone="accent"
              style={{ backgroundColor: colors.accent.soft }}
            >
              {snippet.match}
            </TextSpan>
            {snippet.suffix}
          </ConversationPreview>
        </View>
      </View>
    </HighlightPressable>
  );
});
