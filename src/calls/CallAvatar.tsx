import { GroupAvatar } from "../ui/avatar/GroupAvatar";
import { PhoneAvatar } from "../ui/avatar/PhoneAvatar";
import { UserAvatar } from "../ui/avatar/UserAvatar";
import type { Party } from "./call";

export function CallAvatar({
  parties,
  size,
}: {
  parties: Party[];
  size: number;
}) {
  const users = parties.flatMap((party) => party.user ?? []);
  const [user] = users;
  if (!user) return <PhoneAvatar size={size} />;
  return users.length === 1 ? (
    <UserAvatar userId={user.id} photoUrl={user.avatarUrl} size={size} />
  ) : (
    <GroupAvatar members={users} size={size} />
  );
}
