import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";

import { requestApi } from "../../api/client";
import { showErrorToast } from "../../connection/showErrorToast";
import { useContacts } from "../../contacts/useContacts";
import { RELATIONSHIPS_QUERY_KEY } from "../../friends/queryKeys";

const QUERY_KEY = [...RELATIONSHIPS_QUERY_KEY, "recommendations"];
const MAX_CONTACT_USER_COUNT = 5_000;

/** Friends of friends, and contacts if the user has already granted that permission. */
export function useRecommendations() {
  const { usersByPhone = {} } = useContacts();
  const contactUserIds = Object.values(usersByPhone)
    .slice(0, MAX_CONTACT_USER_COUNT)
    .map((user) => user.id);

  return useQuery({
    queryKey: [...QUERY_KEY, contactUserIds],
    queryFn: async () =>
      (
        await requestApi("post", "/recommendations", {
          body: { contactUserIds },
        })
      ).items,
    placeholderData: keepPreviousData,
  });
}

export function useRecommendationDismissal(userId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      requestApi("delete", "/recommendations/{user_id}", {
        path: { user_id: userId },
      }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
    onError: showErrorToast,
  });
}
