import { useTranslation } from "react-i18next";

import { useIsOnline } from "../conversations/data/presence";
import { UserAvatar } from "../ui/avatar/UserAvatar";
import { Chip } from "../ui/Chip";
import { ListRow } from "../ui/ListRow";
import type { MemberListItem } from "./members";

interface MemberRowProps {
  member: MemberListItem;
  onPress: () => void;
}

export function MemberRow({ member, onPress }: MemberRowProps) {
  const { t } = useTranslation("groups");
  const { user, isAdmin, isCurrentUser } = member;
  const isOnline = useIsOnline(user.id);
  return (
    <ListRow
      leading={
        <UserAvatar
          userId={user.id}
          photoUrl={user.avatarUrl}
          size={48}
          isOnline={isOnline}
        />
      }
      title={isCurrentUser ? t("members.you") : user.displayName}
      subtitle={`@${user.handle}`}
      trailing={isAdmin && <Chip label={t("members.admin")} hue="accent" />}
      onPress={onPress}
    />
  );
}
