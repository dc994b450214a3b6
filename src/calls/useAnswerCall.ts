import { useMutation } from "@tanstack/react-query";

import { showErrorToast } from "../connection/showErrorToast";
import { useServices } from "../services/useServices";
import type { Call } from "./call";
import { answerCall, endCall } from "./callActions";
import { checkCallPreconditions } from "./callPreconditions";

interface AnswerOptions {
  /** Without it, the current call is held. */
  callIdToEnd?: string;
  isVideo?: boolean;
}

export function useAnswerCall(call: Call) {
  const services = useServices();
  return useMutation({
    mutationFn: async ({
      callIdToEnd,
      isVideo = call.kind === "app_video",
    }: AnswerOptions) => {
      if (!(await checkCallPreconditions(services, { isVideo }))) return;
      if (callIdToEnd) endCall(callIdToEnd);
      await answerCall(call.id, { isVideo });
    },
    onError: showErrorToast,
  });
}
