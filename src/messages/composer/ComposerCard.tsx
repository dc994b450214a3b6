import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";

import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { radii, spacing } from "../../ui/theme/tokens";
import { useComposerInsets } from "./useComposerInsets";

/**
 * The floating card at the bottom of a screen, which tracks the keyboard.
 * The list above it passes `ComposerScrollView` as its scroll component to move with it.
 */
export function ComposerCard({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { bottomInset, keyboardOffset } = useComposerInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: keyboardOffset }}
      style={[styles.container, { paddingBottom: bottomInset }]}
    >
      <View style={styles.card}>{children}</View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    paddingHorizontal: spacing.md,
    backgroundColor: colors.background,
  },
  card: {
    justifyContent: "center",
    minHeight: 52,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
