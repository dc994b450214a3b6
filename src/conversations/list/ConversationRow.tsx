import { router } from "expo-router";
import { BellSlashIcon } from "phosphor-react-native/src/icons/BellSlash";
import { PushPinIcon } from "phosphor-react-native/src/icons/PushPin";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatListTimestamp } from "../../i18n/formatting";
import { useCurrentDay } from "../../i18n/useCurrentDay";
import { Badge } from "../../ui/Badge";
import { HighlightPressable } from "../../ui/HighlightPressable";
import { Icon } from "../../ui/Icon";
import { showActionSheet } from "../../ui/overlays/actionSheetStore";
import { isSwipeableRowOpen, SwipeableRow } from "../../ui/swipe/SwipeableRow";
import { UserText } from "../../ui/UserText";
import { ConversationAvatar } from "../ConversationAvatar";
import { useIsOnline } from "../data/presence";
import type { Conversation } from "../data/types";
import { getConversationTitle } from "../getConversationTitle";
import { getConversationActions } from "./conversationActions";
import { ConversationPreview } from "./ConversationPreview";
import { rowStyles } from "./rowStyles";
import { RowTimestamp } from "./RowTimestamp";
import { usePreview } from "./usePreview";

export const ConversationRow = memo(function ConversationRow({
  conversation,
}: {
  conversation: Conversation;
}) {
  const { t } = useTranslation(["chats", "messages"]);
  useCurrentDay();
  const preview = usePreview(conversation);
  const isOnline = useIsOnline(conversation.peer?.id);
  const { id, unreadCount, pinnedAt, muted } = conversation;
  const title = getConversationTitle(conversation);
  const timestamp = formatListTimestamp(conversation.lastActivityAt);
  const { startActions, endActions } = getConversationActions(conversation);
  const actions = [...startActions, ...endActions].map((action) => ({
    ...action,
    isDestructive: action.hue === "danger",
  }));
  const labelParts = [
    title,
    unreadCount > 0 && t("messages:unreadCount", { count: unreadCount }),
    [preview.prefix, preview.text].filter(Boolean).join(" "),
    preview.status && t(`messages:status.${preview.status}`),
    timestamp,
    isOnline && t("state.online"),
    pinnedAt && t("state.pinned"),
    muted && t("state.muted"),
  ];

  function openConversation() {
    if (!isSwipeableRowOpen(id)) {
      router.navigate(`/conversations/${id}`);
    }
  }

  return (
    <SwipeableRow
      itemId={id}
      startActions={startActions}
      endActions={endActions}
    >
      <HighlightPressable
        aria-label={labelParts.filter(Boolean).join(", ")}
        accessibilityActions={actions.map(({ label }) => ({
          name: label,
          label,
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions
            .find(({ label }) => label === nativeEvent.actionName)
            ?.onPress()
        }
        onPress={openConversation}
        onLongPress={() => showActionSheet({ title, actions })}
        style={rowStyles.row}
      >
        <ConversationAvatar
          conversation={conversation}
          size={52}
          isOnline={isOnline}
        />
        <View style={rowStyles.lines}>
          <View style={rowStyles.line}>
            <UserText
              text={title}
              variant="bodyStrong"
              numberOfLines={1}
              style={rowStyles.title}
            />
            <RowTimestamp
              text={timestamp}
              isHighlighted={unreadCount > 0 && !muted}
            />
          </View>
          <View style={rowStyles.line}>
            <ConversationPreview preview={preview} />
            {muted && (
              <Icon icon={BellSlashIcon} size={16} weight="fill" tone="muted" />
            )}
            {pinnedAt !== null && (
              <Icon icon={PushPinIcon} size={16} weight="fill" tone="muted" />
            )}
            <Badge count={unreadCount} isMuted={muted} />
          </View>
        </View>
      </HighlightPressable>
    </SwipeableRow>
  );
});
