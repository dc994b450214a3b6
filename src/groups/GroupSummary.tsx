import { useTranslation } from "react-i18next";

import { ConversationAvatar } from "../conversations/ConversationAvatar";
import type { Conversation } from "../conversations/data/types";
import { getConversationTitle } from "../conversations/getConversationTitle";
import {
  ConversationSummary,
  SUMMARY_AVATAR_SIZE,
} from "../conversations/info/ConversationSummary";
import { AvatarEditor } from "../media/avatars/AvatarEditor";
import { canManageGroup } from "./groupRules";
import { updateGroup } from "./requests";

export function GroupSummary({ group }: { group: Conversation }) {
  const { t } = useTranslation("groups");
  const avatar = (
    <ConversationAvatar conversation={group} size={SUMMARY_AVATAR_SIZE} />
  );
  return (
    <ConversationSummary
      avatar={
        canManageGroup(group) ? (
          <AvatarEditor
            hasPhoto={group.avatarUrl !== null}
            onChange={(avatarKey) => updateGroup(group.id, { avatarKey })}
          >
            {avatar}
          </AvatarEditor>
        ) : (
          avatar
        )
      }
      title={getConversationTitle(group)}
      description={t("members.count", { count: group.memberCount })}
    />
  );
}
