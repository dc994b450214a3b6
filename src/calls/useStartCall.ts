import { useCallback } from "react";

import type { Permissions } from "../services/Permissions";
import { useServices } from "../services/useServices";
import { type CallUser, type CallKind, isLive } from "./call";
import { dialUser, setMinimized } from "./callActions";
import { checkCallPreconditions } from "./callPreconditions";
import { useCallStore } from "./callStore";

async function startCall(
  permissions: Permissions,
  callee: CallUser,
  kind: CallKind,
) {
  if (!(await checkCallPreconditions(permissions))) return;

  const { calls, pendingCall } = useCallStore.getState();
  const isInCallWithCallee = calls.some(({ peers }) =>
    peers.some((peer) => peer.user.id === callee.id && isLive(peer)),
  );
  if (pendingCall || isInCallWithCallee) setMinimized(false);
  else await dialUser(callee, kind);
}

/** Returns a function that calls a user. It shows every failure itself. */
export function useStartCall(): (callee: CallUser, kind: CallKind) => void {
  const { permissions } = useServices();
  return useCallback(
    (callee, kind) => void startCall(permissions, callee, kind),
    [permissions],
  );
}
