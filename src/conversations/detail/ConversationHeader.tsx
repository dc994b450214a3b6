import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { StartCallButtons } from "../../calls/StartCallButtons";
import { isolateLeftToRight } from "../../i18n/direction";
import { ScreenHeader } from "../../ui/ScreenHeader";
import type { Tone } from "../../ui/theme/tones";
import { ConversationAvatar } from "../ConversationAvatar";
import { useIsOnline } from "../data/presence";
import type { Conversation } from "../data/types";
import { getConversationTitle } from "../getConversationTitle";
import { useTypingLabel } from "../useTypingLabel";

function useSubtitle(conversation: Conversation): {
  subtitle?: string;
  subtitleTone?: Tone;
} {
  const { t } = useTranslation("messages");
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
    ? { subtitle: t("header.memberCount", { count: memberCount }) }
    : {};
}

export function ConversationHeader({
  conversation,
}: {
  conversation: Conversation;
}) {
  const subtitleProps = useSubtitle(conversation);
  return (
    <ScreenHeader
      hasDivider
      title={getConversationTitle(conversation)}
      {...subtitleProps}
      leading={<ConversationAvatar conversation={conversation} size={40} />}
      actions={
        conversation.peer && <StartCallButtons user={conversation.peer} />
      }
      onTitlePress={() =>
        router.navigate(`/conversations/${conversation.id}/info`)
      }
    />
  );
}
