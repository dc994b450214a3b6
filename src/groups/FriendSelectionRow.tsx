import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { CircleIcon } from "phosphor-react-native/src/icons/Circle";

import type { PublicUser } from "../friends/types";
import { UserAvatar } from "../ui/avatar/UserAvatar";
import { Icon } from "../ui/Icon";
import { ListRow } from "../ui/ListRow";

interface FriendSelectionRowProps {
  friend: PublicUser;
  isSelected: boolean;
  onPress: () => void;
}

export function FriendSelectionRow({
  friend,
  isSelected,
  onPress,
}: FriendSelectionRowProps) {
  return (
    <ListRow
      accessibilityRole="checkbox"
      aria-checked={isSelected}
      leading={
        <UserAvatar userId={friend.id} photoUrl={friend.avatarUrl} size={48} />
      }
      title={friend.displayName}
      subtitle={`@${friend.handle}`}
      trailing={
        isSelected ? (
          <Icon icon={CheckCircleIcon} size={24} tone="accent" weight="fill" />
        ) : (
          <Icon icon={CircleIcon} size={24} tone="muted" />
        )
      }
      onPress={onPress}
    />
  );
}
