import { useMutation } from "@tanstack/react-query";

import { useServices } from "../services/useServices";
import type { Call } from "./call";
import { answerCall, endCall } from "./callActions";
import { checkCallPreconditions } from "./callPreconditions";

/** Answers `call`. The current call is held, unless its id is passed to be ended. */
export function useAnswerCall(call: Call) {
  const { permissions } = useServices();
  return useMutation({
    mutationFn: async ({ callIdToEnd }: { callIdToEnd?: string }) => {
      if (!(await checkCallPreconditions(permissions))) return;
      if (callIdToEnd) endCall(callIdToEnd);
      await answerCall(call.id);
    },
  });
}
