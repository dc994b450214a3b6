import { useCallback } from "react";

import { showErrorToast } from "../connection/showErrorToast";
import { useServices } from "../services/useServices";
import type { AppCallKind, CallUser } from "./call";
import { initiateCall } from "./initiateCall";

/** Returns a function that calls a user. It shows every failure itself. */
export function useStartCall(): (user: CallUser, kind: AppCallKind) => void {
  const services = useServices();
  return useCallback(
    (user, kind) => {
      initiateCall(services, { user, phoneLeg: null }, kind).catch(
        showErrorToast,
      );
    },
    [services],
  );
}
