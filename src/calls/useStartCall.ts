import { useCallback } from "react";

import { showErrorToast } from "../connection/showErrorToast";
import type { Services } from "../services/Services";
import { useServices } from "../services/useServices";
import { type CallKind, type CallUser, isLive } from "./call";
import { dialParty, setMinimized } from "./callActions";
import { checkCallPreconditions } from "./callPreconditions";
import { useCallStore } from "./callStore";

async function startCall(services: Services, user: CallUser, isVideo: boolean) {
  if (!(await checkCallPreconditions(services, { isVideo }))) return;

  const { calls, pendingCall } = useCallStore.getState();
  const isInCallWithUser = calls.some(({ peers }) =>
    peers.some((peer) => peer.user?.id === user.id && isLive(peer)),
  );
  if (pendingCall || isInCallWithUser) setMinimized(false);
  else
    await dialParty(
      { user, phoneLeg: null },
      isVideo ? "app_video" : "app_voice",
    );
}

/** Returns a function that calls a user. It shows every failure itself. */
export function useStartCall(): (user: CallUser, kind: CallKind) => void {
  const services = useServices();
  return useCallback(
    (user, kind) =>
      void startCall(services, user, kind === "app_video").catch(
        showErrorToast,
      ),
    [services],
  );
}
