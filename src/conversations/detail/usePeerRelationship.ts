import { useQuery } from "@tanstack/react-query";

import { hasErrorCode } from "../../api/ApiError";
import type { UserProfile } from "../../friends/types";
import { getUserProfileOptions } from "../../friends/useUserProfile";
import type { Conversation } from "../data/types";

const RETRY_INTERVAL_MS = 5_000;

/** Undefined in a group, and until the peer's profile has loaded. */
export function usePeerRelationship({
  peer,
}: Conversation): UserProfile["relationship"] | undefined {
  const { data: profile } = useQuery({
    ...getUserProfileOptions(peer?.id ?? ""),
    enabled: Boolean(peer),
    // A request can time out while the socket stays connected, so no reconnection would refetch it.
    refetchInterval: ({ state }) =>
      hasErrorCode(state.error, "offline") && RETRY_INTERVAL_MS,
  });
  return profile?.relationship;
}
