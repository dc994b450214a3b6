import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";

const MIN_AGE_MS = 30_000;

interface RefetchableQuery {
  dataUpdatedAt: number;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** Tabs stay mounted, so returning to one would otherwise never repair a lost event. */
export function useRefetchOnFocus(query: RefetchableQuery): void {
  const isFocused = useIsFocused();
  const refetchIfOld = useEffectEvent(() => {
    if (!query.isFetching && Date.now() - query.dataUpdatedAt > MIN_AGE_MS) {
      void query.refetch();
    }
  });

  useEffect(() => {
    if (isFocused) {
      refetchIfOld();
    }
  }, [isFocused]);
}
