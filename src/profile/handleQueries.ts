import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";

import { useDebouncedInput } from "../api/useDebouncedInput";
import { fetchHandleAvailability, fetchHandleSuggestion } from "./requests";

interface HandleSuggestion {
  value: string;
  /** False while `value` is empty or belongs to an earlier name. */
  isCurrent: boolean;
}

export function useHandleSuggestion(
  displayName: string | null,
): HandleSuggestion {
  const debouncedName = useDebouncedInput(displayName);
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
  const debouncedHandle = useDebouncedInput(handle);
  const { data: isAvailable } = useQuery({
    queryKey: ["handleAvailability", debouncedHandle],
    queryFn: debouncedHandle
      ? () => fetchHandleAvailability(debouncedHandle)
      : skipToken,
    gcTime: 0,
  });
  return handle === debouncedHandle ? isAvailable : undefined;
}
