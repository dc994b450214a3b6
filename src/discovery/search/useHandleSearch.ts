import { useQuery } from "@tanstack/react-query";
import { useDebounce } from "use-debounce";

import { hasErrorCode } from "../../api/ApiError";
import { requestApi } from "../../api/client";
import {
  normalizeHandle,
  validateHandle,
} from "../../profile/profileValidation";

const DEBOUNCE_DELAY_MS = 300;

/** Finds the user whose whole handle is `searchText`, with or without the "@". */
export function useHandleSearch(searchText: string) {
  const typedHandle = normalizeHandle(searchText);
  const [debouncedHandle] = useDebounce(typedHandle, DEBOUNCE_DELAY_MS);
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
