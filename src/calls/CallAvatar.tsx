import { GroupAvatar } from "../ui/avatar/GroupAvatar";
import { UserAvatar } from "../ui/avatar/UserAvatar";
import type { CallUser } from "./call";

export function CallAvatar({
  users,
  size,
}: {
  users: CallUser[];
  size: number;
}) {
  const [user] = users;
  return user && users.length === 1 ? (
    <UserAvatar userId={user.id} size={size} />
  ) : (
    <GroupAvatar memberIds={users.map(({ id }) => id)} size={size} />
  );
}
