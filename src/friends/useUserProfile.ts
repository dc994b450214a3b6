import { queryOptions, useQuery } from "@tanstack/react-query";

import { requestApi } from "../api/client";

export function getUserProfileOptions(userId: string) {
  return queryOptions({
    queryKey: ["account", "userProfile", userId],
    queryFn: () =>
      requestApi("get", "/users/{user_id}", { path: { user_id: userId } }),
  });
}

export function useUserProfile(userId: string) {
  return useQuery(getUserProfileOptions(userId));
}
