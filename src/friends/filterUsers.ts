import { matchesSearch } from "../i18n/search";
import type { PublicUser } from "./types";

export function filterUsers(
  users: PublicUser[],
  searchText: string,
): PublicUser[] {
  return users.filter(({ displayName, handle }) =>
    matchesSearch(`${displayName} @${handle}`, searchText),
  );
}
