import { useSyncExternalStore } from "react";

import { useServices } from "./useServices";

export function useIsForeground(): boolean {
  const { appLifecycle } = useServices();
  return useSyncExternalStore(
    appLifecycle.subscribe,
    appLifecycle.isForeground,
  );
}
