import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { StartCallButtons } from "../../calls/StartCallButtons";
import { isolateLeftToRight } from "../../i18n/direction";
import { useConversationContext } from "../../messages/ConversationContext";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { MAX_COMPACT_FONT_SCALE } from "../../ui/text/typography";
import type { Tone } from "../../ui/theme/tones";
import { ConversationAvatar } from "../ConversationAvatar";
import { useIsOnline } from "../data/presence";
import type { Conversation } from "../data/types";
import { getConversationTitle } from "../getConversationTitle";
import { useTypingLabel } from "../useTypingLabel";

/** The back button, the avatar, both call buttons and their gaps. */
const CONTROLS_WIDTH = 226;
/** At the default text size. With less room, the name also takes the avatar's. */
const MIN_TITLE_WIDTH = 110;

function useSubtitle(conversation: Conversation): {
  subtitle?: string;
  subtitleTone?: Tone;
} {
  const { t } = useTranslation(["messages", "groups"]);
  const { peer, type, memberCount, isReadOnly } = conversation;
  const typingLabel = useTypingLabel(conversation);
  const isOnline = useIsOnline(peer?.id);

  if (typingLabel) {
    return { subtitle: typingLabel, subtitleTone: "accent" };
  }
  if (isOnline) {
    return { subtitle: t("header.online"), subtitleTone: "success" };
  }
  if (peer) {
    return { subtitle: isolateLeftToRight(`@${peer.handle}`) };
  }
  return type === "group" && !isReadOnly
    ? { subtitle: t("groups:members.count", { count: memberCount }) }
    : {};
}

export function ConversationHeader({
  conversation,
}: {
  conversation: Conversation;
}) {
  const subtitleProps = useSubtitle(conversation);
  const { isPeerBlocked } = useConversationContext();
  const { width, fontScale } = useWindowDimensions();
  const callee = isPeerBlocked ? null : conversation.peer;
  const titleScale = Math.min(fontScale, MAX_COMPACT_FONT_SCALE);
  const hasAvatar =
    !callee || width - CONTROLS_WIDTH >= MIN_TITLE_WIDTH * titleScale;
  return (
    <ScreenHeader
      hasDivider
      title={getConversationTitle(conversation)}
      {...subtitleProps}
      leading={
        hasAvatar && (
          <ConversationAvatar conversation={conversation} size={40} />
        )
      }
      actions={callee && <StartCallButtons user={callee} />}
      onTitlePress={() =>
        router.navigate(`/conversations/${conversation.id}/info`)
      }
    />
  );
}
