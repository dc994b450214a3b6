import { Platform } from "react-native";

import { MAX_COMPACT_FONT_SCALE } from "../../ui/text/typography";
import { spacing } from "../../ui/theme/tokens";

export const TAB_BAR_HEIGHT = 60;
export const TAB_BAR_MARGIN = 21;
/** At this screen width, the longest translated label fills its tab unscaled. */
const UNSCALED_LABEL_SCREEN_WIDTH = 320;

/** Returns the distance from the bottom of the screen to the bar. */
export function getTabBarOffset(safeAreaBottom: number): number {
  // The iOS inset is mostly empty space above the home indicator; Android's holds the navigation bar.
  return Platform.OS === "android"
    ? Math.max(safeAreaBottom + spacing.sm, TAB_BAR_MARGIN)
    : TAB_BAR_MARGIN;
}

/** Returns the bottom padding that lets a list scroll its last row clear of the bar. */
export function getTabBarInset(safeAreaBottom: number): number {
  return getTabBarOffset(safeAreaBottom) + TAB_BAR_HEIGHT + spacing.lg;
}

/** Returns the largest font scale at which every label fits its tab. */
export function getMaxTabLabelScale(screenWidth: number): number {
  const scale = Math.max(screenWidth / UNSCALED_LABEL_SCREEN_WIDTH, 1);
  return Math.min(scale, MAX_COMPACT_FONT_SCALE);
}
