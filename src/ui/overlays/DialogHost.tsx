import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, View } from "react-native";
import { Modal } from "react-native-paper";

import { Button } from "../Button";
import { Text } from "../Text";
import { useIsLargeText } from "../text/useIsLargeText";
import { createThemedStyles } from "../theme/createThemedStyles";
import { radii, spacing } from "../theme/tokens";
import { resolveConfirmation, useDialogStore } from "./dialogStore";

function confirmDialog() {
  resolveConfirmation(true);
}

function cancelDialog() {
  resolveConfirmation(false);
}

export function DialogHost() {
  const { t } = useTranslation("common");
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { options, resolve } = useDialogStore();
  const isOpen = resolve !== null;
  const defaultHue = options?.isPaid ? "paid" : "accent";

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
    }
  }, [isOpen]);

  // Paper's Modal also calls onDismiss for Android's back action.
  return (
    <Modal
      visible={isOpen}
      onDismiss={cancelDialog}
      overlayAccessibilityLabel={t("close")}
      style={[styles.overlay, isLargeText && styles.narrowPadding]}
      contentContainerStyle={styles.dialog}
    >
      {options && (
        <ScrollView
          role="alertdialog"
          aria-label={options.title}
          bounces={false}
          contentContainerStyle={[
            styles.content,
            isLargeText && styles.narrowPadding,
          ]}
        >
          <Text role="heading" variant="heading" align="center">
            {options.title}
          </Text>
          {options.message ? (
            <Text tone="muted" align="center">
              {options.message}
            </Text>
          ) : null}
          <View style={styles.actions}>
            <Button
              label={options.confirmLabel}
              hue={options.isDestructive ? "danger" : defaultHue}
              onPress={confirmDialog}
            />
            <Button
              label={options.cancelLabel ?? t("cancel")}
              variant="soft"
              hue="neutral"
              onPress={cancelDialog}
            />
          </View>
        </ScrollView>
      )}
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { alignItems: "center", padding: spacing.xxl },
  dialog: {
    width: "100%",
    maxWidth: 340,
    maxHeight: "100%",
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xxl },
  // Leaves room for a long word of large text on one line.
  narrowPadding: { paddingHorizontal: spacing.md },
  actions: { gap: spacing.sm, marginTop: spacing.md },
}));
