import { router } from "expo-router";
import type { ReactNode } from "react";

import { UserAvatar } from "../ui/avatar/UserAvatar";
import { ListRow } from "../ui/ListRow";
import type { PublicUser } from "./types";

interface UserRowProps {
  user: PublicUser;
  /** The handle by default. */
  subtitle?: string;
  actions?: ReactNode;
}

/** A list row that opens the user's profile. */
export function UserRow({
  user,
  subtitle = `@${user.handle}`,
  actions,
}: UserRowProps) {
  return (
    <ListRow
      leading={
        <UserAvatar userId={user.id} photoUrl={user.avatarUrl} size={48} />
      }
      title={user.displayName}
      subtitle={subtitle}
      actions={actions}
      onPress={() => router.navigate(`/users/${user.id}`)}
    />
  );
}
