import { useMutation } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import { ArrowsClockwiseIcon } from "phosphor-react-native/src/icons/ArrowsClockwise";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useCurrentUser } from "../auth/sessionStore";
import { showErrorToast } from "../connection/showErrorToast";
import { Card } from "../ui/Card";
import { Chip } from "../ui/Chip";
import { LtrText } from "../ui/LtrText";
import { requestConfirmation } from "../ui/overlays/dialogStore";
import { showToast } from "../ui/overlays/toastStore";
import { QrCode } from "../ui/QrCode";
import { ScalePressable } from "../ui/ScalePressable";
import { Spinner } from "../ui/Spinner";
import { Text } from "../ui/Text";
import { spacing } from "../ui/theme/tokens";
import { createPinLink, formatPin } from "./pin";
import { PinSheet } from "./PinSheet";
import { regeneratePin } from "./requests";

export function PinCard() {
  const { t } = useTranslation(["profile", "common"]);
  const { pin } = useCurrentUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const regeneration = useMutation({
    mutationFn: regeneratePin,
    onError: showErrorToast,
  });

  async function copyPin() {
    await setStringAsync(pin);
    showToast({ message: t("pin.copied"), kind: "success" });
  }

  async function confirmRegeneration() {
    const isConfirmed = await requestConfirmation({
      title: t("pin.regenerateTitle"),
      message: t("pin.regenerateMessage"),
      confirmLabel: t("pin.regenerateConfirm"),
    });
    if (isConfirmed) {
      regeneration.mutate();
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.details}>
        <Text variant="label" tone="muted">
          {t("pin.title")}
        </Text>
        <LtrText variant="pin">{formatPin(pin)}</LtrText>
        <View style={styles.actions}>
          <Chip
            icon={CopyIcon}
            label={t("common:copy")}
            onPress={() => void copyPin()}
          />
          {regeneration.isPending ? (
            <Spinner />
          ) : (
            <Chip
              icon={ArrowsClockwiseIcon}
              label={t("pin.regenerate")}
              onPress={() => void confirmRegeneration()}
            />
          )}
        </View>
      </View>
      <ScalePressable
        aria-label={t("pin.showQrCode")}
        onPress={() => setIsSheetOpen(true)}
      >
        <QrCode value={createPinLink(pin)} size={92} />
      </ScalePressable>
      <PinSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  details: { flex: 1, paddingTop: spacing.sm },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
  },
});
