import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";
import { useDebounce } from "use-debounce";

import { fetchHandleAvailability, fetchHandleSuggestion } from "./requests";

const DEBOUNCE_DELAY_MS = 300;

interface HandleSuggestion {
  value: string;
  /** False while `value` is empty or belongs to an earlier name. */
  isCurrent: boolean;
}

export function useHandleSuggestion(
  displayName: string | null,
): HandleSuggestion {
  const [debouncedName] = useDebounce(displayName, DEBOUNCE_DELAY_MS);
  const { data: handle, isPlaceholderData } = useQuery({
    queryKey: ["handleSuggestion", debouncedName],
    queryFn: debouncedName
      ? () => fetchHandleSuggestion(debouncedName)
      : skipToken,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
  if (!displayName || !handle) {
    return { value: "", isCurrent: false };
  }
  return {
    value: handle,
    isCurrent: displayName === debouncedName && !isPlaceholderData,
  };
}

/** Returns `undefined` until the server has answered for this exact `handle`. */
export function useHandleAvailability(
  handle: string | null,
): boolean | undefined {
  const [debouncedHandle] = useDebounce(handle, DEBOUNCE_DELAY_MS);
  const { data: isAvailable } = useQuery({
    queryKey: ["handleAvailability", debouncedHandle],
    queryFn: debouncedHandle
      ? () => fetchHandleAvailability(debouncedHandle)
      : skipToken,
    gcTime: 0,
  });
  return handle === debouncedHandle ? isAvailable : undefined;
}
