import { useQuery } from "@tanstack/react-query";

import { getUserProfileOptions } from "../../friends/useUserProfile";
import type { Conversation } from "../data/types";

/** A private conversation downloads nothing by itself until its other user is known to be a friend. */
export function useAllowsAutoDownload({ type, peer }: Conversation): boolean {
  const { data: profile } = useQuery({
    ...getUserProfileOptions(peer?.id ?? ""),
    enabled: Boolean(peer),
  });
  return type === "group" || profile?.relationship === "friend";
}
