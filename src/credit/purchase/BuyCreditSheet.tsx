import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatCents } from "../../i18n/formatting";
import { Button } from "../../ui/Button";
import { IconCircle } from "../../ui/IconCircle";
import { Sheet } from "../../ui/overlays/Sheet";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/theme/tokens";
import { useCredit } from "../useCredit";
import {
  closeBuyCredit,
  showPurchaseResult,
  useBuyCreditStore,
} from "./buyCreditStore";
import { PurchaseForm } from "./PurchaseForm";

export function BuyCreditSheet() {
  const { t } = useTranslation("credit");
  const { isOpen, addedCents } = useBuyCreditStore();

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeBuyCredit}
      title={addedCents === null ? t("buy.title") : undefined}
      description={t("buy.description")}
    >
      {addedCents === null ? (
        <PurchaseForm onCredited={showPurchaseResult} />
      ) : (
        <PurchaseResult addedCents={addedCents} />
      )}
    </Sheet>
  );
}

function PurchaseResult({ addedCents }: { addedCents: number }) {
  const { t } = useTranslation(["credit", "common"]);
  const { data: credit } = useCredit();

  return (
    <>
      <View accessible role="alert" aria-live="polite" style={styles.result}>
        <IconCircle icon={CheckCircleIcon} hue="success" size={88} />
        <Text variant="heading" align="center" style={styles.title}>
          {t("buy.added", { amount: formatCents(addedCents) })}
        </Text>
        {credit && (
          <Text tone="muted" align="center">
            {t("buy.newBalance", { balance: formatCents(credit.balanceCents) })}
          </Text>
        )}
      </View>
      <Button label={t("common:done")} hue="paid" onPress={closeBuyCredit} />
    </>
  );
}

const styles = StyleSheet.create({
  result: { alignItems: "center", paddingVertical: spacing.xxxl },
  title: { marginTop: spacing.lg, marginBottom: spacing.xs },
});
