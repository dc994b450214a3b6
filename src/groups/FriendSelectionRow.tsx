import type { PublicUser } from "../friends/types";
import { UserAvatar } from "../ui/avatar/UserAvatar";
import { ListRow } from "../ui/ListRow";
import { SelectionIcon } from "../ui/SelectionIcon";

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
      trailing={<SelectionIcon isSelected={isSelected} />}
      onPress={onPress}
    />
  );
}
