import { useEffect, useRef } from "react";

import { useFriendRequests } from "../friends/useFriendRequests";
import { i18n } from "../i18n/i18n";
import { useServices } from "../services/useServices";
import { presentNotification } from "./presentNotification";

/** A request has no event of its own: it appears when the account's queries are refetched. */
export function useFriendRequestNotifications(): void {
  const services = useServices();
  const requesters = useFriendRequests().data?.received;
  const knownIdsRef = useRef<Set<string>>(null);

  useEffect(() => {
    if (!requesters) {
      return;
    }
    const knownIds = knownIdsRef.current;
    knownIdsRef.current = new Set(requesters.map(({ id }) => id));
    for (const { id, displayName } of requesters) {
      if (knownIds && !knownIds.has(id)) {
        void presentNotification(services, {
          path: `/users/${id}`,
          category: "friend_requests",
          title: displayName,
          body: i18n.t("friendRequest", { ns: "notifications" }),
        });
      }
    }
  }, [requesters, services]);
}
