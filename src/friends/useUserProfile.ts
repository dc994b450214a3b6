import { queryOptions, useQuery } from "@tanstack/react-query";

import { requestApi } from "../api/client";
import { RELATIONSHIPS_QUERY_KEY } from "./queryKeys";

export function getUserProfileOptions(userId: string) {
  return queryOptions({
    queryKey: [...RELATIONSHIPS_QUERY_KEY, "userProfile", userId],
    queryFn: () =>
      requestApi("get", "/users/{user_id}", { path: { user_id: userId } }),
  });
}

export function useUserProfile(userId: string) {
  return useQuery(getUserProfileOptions(userId));
}
