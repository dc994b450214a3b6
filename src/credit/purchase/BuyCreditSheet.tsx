import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatCents } from "../../i18n/formatting";
import { Button } from "../../ui/Button";
import { IconCircle } from "../../ui/IconCircle";
import { Sheet } from "../../ui/overlays/Sheet";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/theme/tokens";
import { useCredit } from "../useCredit";
import { closeBuyCredit, useBuyCreditStore } from "./buyCreditStore";
import { PurchaseForm } from "./PurchaseForm";

export function BuyCreditSheet() {
  const { t } = useTranslation("credit");
  const isOpen = useBuyCreditStore((state) => state.isOpen);

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeBuyCredit}
      title={t("buy.title")}
      description={t("buy.description")}
    >
      <BuyCreditContent />
    </Sheet>
  );
}

/** Mounted only while the sheet is open, so each opening starts with the packs. */
function BuyCreditContent() {
  const { t } = useTranslation(["credit", "common"]);
  const { data: credit } = useCredit();
  const [addedCents, setAddedCents] = useState<number | null>(null);

  if (addedCents === null || !credit) {
    return <PurchaseForm onCredited={setAddedCents} />;
  }
  return (
    <>
      <View accessible role="alert" aria-live="polite" style={styles.result}>
        <IconCircle icon={CheckCircleIcon} hue="success" size={88} />
        <Text variant="heading" align="center" style={styles.title}>
          {t("buy.added", { amount: formatCents(addedCents) })}
        </Text>
        <Text tone="muted" align="center">
          {t("buy.newBalance", { balance: formatCents(credit.balanceCents) })}
        </Text>
      </View>
      <Button label={t("common:done")} hue="paid" onPress={closeBuyCredit} />
    </>
  );
}

const styles = StyleSheet.create({
  result: { alignItems: "center", paddingVertical: spacing.xxxl },
  title: { marginTop: spacing.lg, marginBottom: spacing.xs },
});
