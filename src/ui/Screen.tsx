import { type ReactNode, type Ref, useState } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles } from "./theme/createThemedStyles";
import { spacing } from "./theme/tokens";
import { useBottomInset } from "./useBottomInset";

// Keeps a field's error text visible below the caret while the keyboard is open.
const FOCUSED_INPUT_MARGIN = 56;

interface ScreenProps {
  header?: ReactNode;
  /** Pinned to the bottom, and above the keyboard while it is open. */
  footer?: ReactNode;
  /** Leave false for a virtualized list, which pads itself with `useBottomInset`. */
  isScrollable?: boolean;
  /** Requires `isScrollable`. */
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  /** Adds the horizontal gutter to the content. */
  isPadded?: boolean;
  /** Turns keyboard avoidance off, for content that tracks the keyboard itself. */
  hasCustomBottomInset?: boolean;
  /** Applies to the content between the header and the footer. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = false,
  scrollRef,
  isPadded = false,
  hasCustomBottomInset = false,
  style,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooter = Boolean(footer);
  const contentStyle = [isPadded && styles.padded, style];

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingHorizontal: Math.max(insets.left, insets.right),
        },
      ]}
    >
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={[
            styles.scrollContent,
            { paddingBottom: hasFooter ? spacing.lg : bottomInset },
            contentStyle,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          enabled={!hasCustomBottomInset}
          keyboardVerticalOffset={
            hasFooter ? footerHeight + spacing.md - bottomInset : 0
          }
          style={styles.fill}
        >
          <View style={[styles.fill, contentStyle]}>{children}</View>
        </KeyboardAvoidingView>
      )}
      {hasFooter && (
        <KeyboardStickyView
          offset={{ opened: bottomInset - spacing.md }}
          onLayout={(event) => {
            setFooterHeight(event.nativeEvent.layout.height);
          }}
          style={[styles.footer, { paddingBottom: bottomInset }]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  padded: { paddingHorizontal: spacing.gutter },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.background,
  },
}));
