import { useMutation } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import { ArrowsClockwiseIcon } from "phosphor-react-native/src/icons/ArrowsClockwise";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useCurrentUser } from "../auth/sessionStore";
import { showErrorToast } from "../connection/showErrorToast";
import { Chip } from "../ui/Chip";
import { requestConfirmation } from "../ui/overlays/dialogStore";
import { showToast } from "../ui/overlays/toastStore";
import { regeneratePin } from "./requests";

export function PinActions() {
  const { t } = useTranslation(["profile", "common"]);
  const { pin } = useCurrentUser();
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
    <View style={styles.actions}>
      <Chip
        icon={CopyIcon}
        label={t("common:copy")}
        onPress={() => void copyPin()}
      />
      <Chip
        icon={ArrowsClockwiseIcon}
        label={t("pin.regenerate")}
        isLoading={regeneration.isPending}
        onPress={() => void confirmRegeneration()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
  },
});
