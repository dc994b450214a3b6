import { useQuery } from "@tanstack/react-query";

import { hasErrorCode } from "../../api/ApiError";
import { requestApi } from "../../api/client";
import { useDebouncedInput } from "../../api/useDebouncedInput";
import {
  normalizeHandle,
  validateHandle,
} from "../../profile/profileValidation";

/** Finds the user whose whole handle is `searchText`, with or without the "@". */
export function useHandleSearch(searchText: string) {
  const typedHandle = normalizeHandle(searchText);
  const debouncedHandle = useDebouncedInput(typedHandle);
  const isValid = validateHandle(typedHandle) === null;
  const {
    data: user,
    error,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ["handleLookup", typedHandle],
    queryFn: () =>
      requestApi("get", "/users/by-handle/{handle}", {
        path: { handle: typedHandle },
      }),
    enabled: isValid && debouncedHandle === typedHandle,
    gcTime: 0,
  });
  return {
    user,
    isSearching: isValid && isPending,
    error: hasErrorCode(error, "not_found") ? null : error,
    refetch,
  };
}
