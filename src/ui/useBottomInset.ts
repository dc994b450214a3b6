import { createContext, useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "./theme/tokens";

/** The height that the floating tab bar covers; 0 outside the tabs. */
export const TabBarInsetContext = createContext(0);

/** Returns the bottom padding that keeps content clear of the tab bar or the system bar. */
export function useBottomInset(): number {
  const tabBarInset = useContext(TabBarInsetContext);
  const { bottom } = useSafeAreaInsets();
  return Math.max(tabBarInset, bottom, spacing.lg);
}
