import { getDisplayName } from "../friends/getDisplayName";
import type { PublicUser } from "../friends/types";

/** Returns the first word of the user's name. */
export function getShortName(user: PublicUser): string {
  return user.displayName.split(" ")[0] || getDisplayName(user);
}
