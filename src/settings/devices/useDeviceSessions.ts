import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";

import { requestApi } from "../../api/client";
import type { Schemas } from "../../api/types";
import { showErrorToast } from "../../connection/showErrorToast";

export type DeviceSession = Schemas["DeviceSessionResponse"];

const deviceSessionsOptions = queryOptions({
  queryKey: ["deviceSessions"],
  queryFn: async () => (await requestApi("get", "/auth/sessions")).items,
});

export function useDeviceSessions() {
  return useQuery(deviceSessionsOptions);
}

export function useDeviceSessionRevocation(deviceSessionId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      requestApi("delete", "/auth/sessions/{device_session_id}", {
        path: { device_session_id: deviceSessionId },
      }),
    onSuccess: () => queryClient.invalidateQueries(deviceSessionsOptions),
    onError: showErrorToast,
  });
}
