import { useMutation, useQueryClient } from "@tanstack/react-query";

import { useCurrentUser } from "../../auth/sessionStore";
import { showErrorToast } from "../../connection/showErrorToast";
import { updateProfile } from "../../profile/requests";
import { NEARBY_QUERY_KEY } from "./useNearbyUsers";

export function useNearbyVisibility() {
  const queryClient = useQueryClient();
  const { nearbyVisible: isVisible } = useCurrentUser();
  const { mutate: setVisible, isPending: isSaving } = useMutation({
    mutationFn: (nearbyVisible: boolean) => updateProfile({ nearbyVisible }),
    onSuccess: (_result, nearbyVisible) => {
      if (!nearbyVisible) {
        queryClient.removeQueries({ queryKey: NEARBY_QUERY_KEY });
      }
    },
    onError: showErrorToast,
  });
  return { isVisible, setVisible, isSaving };
}
