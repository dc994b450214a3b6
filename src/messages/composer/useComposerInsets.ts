import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../../ui/theme/tokens";

const COMPOSER_MARGIN = spacing.sm;

interface ComposerInsets {
  /** The space below the composer while the keyboard is closed. */
  bottomInset: number;
  /** The part of `bottomInset` that the open keyboard covers. */
  keyboardOffset: number;
}

export function useComposerInsets(): ComposerInsets {
  const bottomInset = Math.max(useSafeAreaInsets().bottom, COMPOSER_MARGIN);
  return { bottomInset, keyboardOffset: bottomInset - COMPOSER_MARGIN };
}
