import { BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { type ReactNode, useEffect, useRef } from "react";
import { Keyboard, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Easing } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "../Text";
import { createThemedStyles } from "../theme/createThemedStyles";
import { ThemeScope } from "../theme/ThemeScope";
import { durations, radii, spacing } from "../theme/tokens";
import { applyOpacity } from "../theme/tones";
import { useTheme } from "../theme/useTheme";
import { UserText } from "../UserText";
import { SheetBackdrop } from "./SheetBackdrop";
import { useAndroidBack } from "./useAndroidBack";
import { registerOpenSheet } from "./openSheetStore";

const FULL_HEIGHT_SNAP_POINTS = ["100%"];
const TIMING = {
  duration: durations.sheetMs,
  easing: Easing.bezier(0.2, 0, 0, 1),
};

interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet; must set `isOpen` to false. */
  onClose: () => void;
  title?: string;
  description?: string;
  /** Fills the screen and leaves scrolling and the gutter to `children`, such as a `BottomSheetFlatList`. */
  isFullHeight?: boolean;
  children: ReactNode;
}

export function Sheet({
  isOpen,
  onClose,
  title,
  description,
  isFullHeight = false,
  children,
}: SheetProps) {
  const { scheme } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) =>
    state.isVisible ? state.height : 0,
  );
  const modalRef = useRef<BottomSheetModal>(null);
  // dismiss() on a modal that is not presented makes it ignore the next present().
  const isPresentedRef = useRef(false);

  useEffect(() => (isOpen ? registerOpenSheet() : undefined), [isOpen]);
  useAndroidBack(isOpen, onClose);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      Keyboard.dismiss();
      modalRef.current?.dismiss();
    }
    isPresentedRef.current = isOpen;
  }, [isOpen]);

  function handleDismiss() {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  const content = (
    <ThemeScope scheme={scheme}>
      <View
        aria-modal
        onAccessibilityEscape={onClose}
        style={isFullHeight && styles.fill}
      >
        {title ? (
          <View style={styles.header}>
            <UserText
              role="heading"
              text={title}
              variant="heading"
              numberOfLines={2}
            />
            {description ? (
              <Text variant="secondary" tone="muted">
                {description}
              </Text>
            ) : null}
          </View>
        ) : null}
        <View style={isFullHeight ? styles.fill : styles.body}>{children}</View>
        <View
          style={{
            height: Math.max(keyboardHeight, isFullHeight ? 0 : insets.bottom),
          }}
        />
      </View>
    </ThemeScope>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container hides its children from VoiceOver.
      accessible={false}
      animationConfigs={TIMING}
      backdropComponent={SheetBackdrop}
      backgroundStyle={styles.background}
      enableDynamicSizing={!isFullHeight}
      handleIndicatorStyle={styles.handle}
      onDismiss={handleDismiss}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      stackBehavior="push"
      topInset={insets.top + spacing.sm}
    >
      {isFullHeight ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          {content}
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    borderRadius: 0,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  handle: { width: 36, backgroundColor: applyOpacity(colors.muted, 0.6) },
  header: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  body: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  fill: { flex: 1 },
}));
