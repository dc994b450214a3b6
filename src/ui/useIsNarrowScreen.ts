import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 350;

/** True when the screen's width, relative to the text size, leaves a header no room for decoration. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
