import { useWindowDimensions } from "react-native";

const MIN_LARGE_FONT_SCALE = 1.5;

/** True when the system text size leaves no room for two texts side by side. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
