import { useSafeAreaFrame } from "react-native-safe-area-context";

import { useIsLargeText } from "./text/useIsLargeText";

const MIN_REGULAR_WIDTH = 360;

/** True when a row fits few characters, because the screen is narrow or the text is large. */
export function useIsCompactLayout(): boolean {
  const { width } = useSafeAreaFrame();
  return useIsLargeText() || width < MIN_REGULAR_WIDTH;
}
