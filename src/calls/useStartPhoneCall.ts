import { useCallback } from "react";

import { useServices } from "../services/useServices";
import type { RatedNumber } from "./call";
import { dialParty, setMinimized } from "./callActions";
import { checkCallPreconditions } from "./callPreconditions";
import { useCallStore } from "./callStore";
import { getLiveLegs } from "./callUsage";

/** Returns a function that calls a number. It rejects with the `ApiError` of a refused call. */
export function useStartPhoneCall(): (number: RatedNumber) => Promise<void> {
  const services = useServices();
  return useCallback(
    async (number) => {
      if (!(await checkCallPreconditions(services, { isVideo: false }))) return;

      const { calls, pendingCall } = useCallStore.getState();
      const isInCallWithNumber = calls
        .flatMap(getLiveLegs)
        .some(({ phone }) => phone === number.phone);
      if (pendingCall || isInCallWithNumber) setMinimized(false);
      else await dialParty({ user: null, phoneLeg: number }, "pstn");
    },
    [services],
  );
}
