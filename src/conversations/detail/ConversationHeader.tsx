import { router } from "expo-router";

import { StartCallButtons } from "../../calls/StartCallButtons";
import { isolateLeftToRight } from "../../i18n/direction";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { ConversationAvatar } from "../ConversationAvatar";
import type { Conversation } from "../data/types";
import { getConversationTitle } from "../getConversationTitle";

export function ConversationHeader({
  conversation,
}: {
  conversation: Conversation;
}) {
  const { peer } = conversation;
  const title = getConversationTitle(conversation);
  const avatar = <ConversationAvatar conversation={conversation} size={40} />;

  if (!peer) {
    return <ScreenHeader hasDivider title={title} leading={avatar} />;
  }
  return (
    <ScreenHeader
      hasDivider
      title={title}
      subtitle={isolateLeftToRight(`@${peer.handle}`)}
      leading={avatar}
      actions={<StartCallButtons user={peer} />}
      onTitlePress={() => router.navigate(`/users/${peer.id}`)}
    />
  );
}
