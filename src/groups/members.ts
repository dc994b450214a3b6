import type { Schemas } from "../api/types";
import { filterUsers } from "../friends/filterUsers";
import { sortUsersByName } from "../friends/sortUsersByName";
import type { PublicUser } from "../friends/types";

type Member = Schemas["MemberResponse"];

export interface MemberListItem {
  user: PublicUser;
  isAdmin: boolean;
  isCurrentUser: boolean;
}

/** Orders the current user first, then admins, then by name. */
export function buildMemberListItems(
  members: Member[],
  currentUserId: string,
  searchText: string,
): MemberListItem[] {
  const adminIds = new Set(
    members.filter(({ role }) => role === "admin").map(({ user }) => user.id),
  );
  const users = members.map(({ user }) => user);
  const items = sortUsersByName(filterUsers(users, searchText)).map((user) => ({
    user,
    isAdmin: adminIds.has(user.id),
    isCurrentUser: user.id === currentUserId,
  }));
  const peerItems = items.filter(({ isCurrentUser }) => !isCurrentUser);
  return [
    ...items.filter(({ isCurrentUser }) => isCurrentUser),
    ...peerItems.filter(({ isAdmin }) => isAdmin),
    ...peerItems.filter(({ isAdmin }) => !isAdmin),
  ];
}

/** Returns who becomes admin if `userId` leaves. `members` must be in the server's order. */
export function findSuccessor(
  members: Member[],
  userId: string,
): Member | undefined {
  const remainingMembers = members.filter(({ user }) => user.id !== userId);
  return remainingMembers.some(({ role }) => role === "admin")
    ? undefined
    : remainingMembers[0];
}
