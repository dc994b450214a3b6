import { queryOptions, useQuery } from "@tanstack/react-query";

import { requestApi } from "../api/client";
import { updateProfiles } from "../conversations/data/profiles";
import { RELATIONSHIPS_QUERY_KEY } from "./queryKeys";

export function getUserProfileOptions(userId: string) {
  return queryOptions({
    queryKey: [...RELATIONSHIPS_QUERY_KEY, "userProfile", userId],
    queryFn: async () => {
      const profile = await requestApi("get", "/users/{user_id}", {
        path: { user_id: userId },
      });
      updateProfiles([profile]);
      return profile;
    },
  });
}

export function useUserProfile(userId: string) {
  return useQuery(getUserProfileOptions(userId));
}
