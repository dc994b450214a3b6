import { useQuery } from "@tanstack/react-query";

import type { UserProfile } from "../../friends/types";
import { getUserProfileOptions } from "../../friends/useUserProfile";
import type { Conversation } from "../data/types";

/** Undefined in a group, and until the peer's profile has loaded. */
export function usePeerRelationship({
  peer,
}: Conversation): UserProfile["relationship"] | undefined {
  const { data: profile } = useQuery({
    ...getUserProfileOptions(peer?.id ?? ""),
    enabled: Boolean(peer),
  });
  return profile?.relationship;
}
