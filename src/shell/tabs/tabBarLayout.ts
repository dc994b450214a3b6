import { Platform } from "react-native";

import { spacing } from "../../ui/theme/tokens";

export const TAB_BAR_HEIGHT = 60;
export const TAB_BAR_MARGIN = 21;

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
