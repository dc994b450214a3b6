import { useIsFocused } from "expo-router";

import { selectIsFullScreen, useCallStore } from "../../calls/callStore";
import { useIsForeground } from "../../services/useIsForeground";

/** False in the background, and under another screen or a call. */
export function useIsScreenVisible(): boolean {
  const isForeground = useIsForeground();
  const isFocused = useIsFocused();
  const isCoveredByCall = useCallStore(selectIsFullScreen);
  return isForeground && isFocused && !isCoveredByCall;
}
