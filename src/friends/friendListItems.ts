import { filterUsers } from "./filterUsers";
import type { PublicUser } from "./types";

const SECTIONS = ["received", "friends", "sent"] as const;

export type FriendListSection = (typeof SECTIONS)[number];

export type FriendListItem =
  | { type: "header"; key: string; section: FriendListSection }
  | { type: "user"; key: string; section: FriendListSection; user: PublicUser };

/** Flattens the sections, omitting those in which no user matches `searchText`. */
export function buildFriendListItems(
  usersBySection: Record<FriendListSection, PublicUser[]>,
  searchText: string,
): FriendListItem[] {
  return SECTIONS.flatMap((section): FriendListItem[] => {
    const userItems = filterUsers(usersBySection[section], searchText).map(
      // The sections load separately, so one user can briefly be in two.
      (user): FriendListItem => ({
        type: "user",
        key: `${section}:${user.id}`,
        section,
        user,
      }),
    );
    return userItems.length > 0
      ? [{ type: "header", key: section, section }, ...userItems]
      : [];
  });
}
