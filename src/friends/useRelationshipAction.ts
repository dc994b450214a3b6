import { useMutation, useQueryClient } from "@tanstack/react-query";

import { requestApi } from "../api/client";
import { showErrorToast } from "../connection/showErrorToast";
import { RELATIONSHIPS_QUERY_KEY } from "./queryKeys";
import { getUserProfileOptions } from "./useUserProfile";

const ENDPOINTS = {
  /** Sends a request, or accepts a received one. */
  addFriend: ["put", "/friends/{user_id}"],
  /** Cancels or declines a request, or ends a friendship. */
  removeFriend: ["delete", "/friends/{user_id}"],
  block: ["put", "/blocks/{user_id}"],
  unblock: ["delete", "/blocks/{user_id}"],
} as const;

type RelationshipAction = keyof typeof ENDPOINTS;

interface ActionRequest {
  action: RelationshipAction;
  userId: string;
}

function sendActionRequest({ action, userId }: ActionRequest) {
  const [method, pathTemplate] = ENDPOINTS[action];
  return requestApi(method, pathTemplate, { path: { user_id: userId } });
}

/** Changes the relationship with a user, and shows a failure as a toast. */
export function useRelationshipAction(userId: string, onSuccess?: () => void) {
  const queryClient = useQueryClient();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: sendActionRequest,
    onSuccess: async (profile) => {
      onSuccess?.();
      queryClient.setQueryData(
        getUserProfileOptions(profile.id).queryKey,
        profile,
      );
      await queryClient.invalidateQueries({
        queryKey: RELATIONSHIPS_QUERY_KEY,
      });
    },
    onError: showErrorToast,
  });

  return {
    runAction: (action: RelationshipAction) => mutate({ action, userId }),
    // A recycled list row keeps the mutation of the user that it showed before.
    pendingAction:
      isPending && variables.userId === userId ? variables.action : undefined,
  };
}
