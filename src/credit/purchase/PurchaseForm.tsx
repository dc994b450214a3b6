import { useMutation } from "@tanstack/react-query";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ApiError } from "../../api/ApiError";
import { useIsOffline } from "../../api/connectionStore";
import { getErrorMessage } from "../../api/getErrorMessage";
import { useServices } from "../../services/useServices";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { showToast } from "../../ui/overlays/toastStore";
import { spacing } from "../../ui/theme/tokens";
import { useCredit } from "../useCredit";
import { PackOption, PackOptionsSkeleton } from "./PackOption";
import { type PurchaseNoticeKind, PurchaseNotice } from "./PurchaseNotice";
import { buyPack, restorePurchases } from "./purchases";
import { type CreditPack, useCreditPacks } from "./useCreditPacks";

interface PurchaseFormProps {
  onCredited: (creditCents: number) => void;
}

export function PurchaseForm({ onCredited }: PurchaseFormProps) {
  const { t } = useTranslation(["credit", "common"]);
  const { billing } = useServices();
  const isOffline = useIsOffline();
  const balanceCents = useCredit().data?.balanceCents;
  const packsQuery = useCreditPacks();
  const packs = packsQuery.data ?? [];
  const [selectedId, setSelectedId] = useState<string>();
  const [notice, setNotice] = useState<PurchaseNoticeKind | null>(null);
  const selectedPack =
    packs.find(({ id }) => id === selectedId) ??
    packs[Math.floor(packs.length / 2)];

  // A new balance means that a pending or unconfirmed purchase has completed.
  useEffect(() => setNotice(null), [balanceCents]);

  function describeError(error: Error) {
    return error instanceof ApiError
      ? getErrorMessage(error)
      : t("buy.storeUnavailable");
  }

  function showError(error: Error) {
    showToast({ message: describeError(error), kind: "error" });
  }

  const purchase = useMutation({
    mutationFn: (pack: CreditPack) => buyPack(billing, pack.id),
    onMutate: () => setNotice(null),
    onSuccess: (outcome, pack) =>
      outcome === "credited"
        ? onCredited(pack.creditCents)
        : setNotice(outcome),
    onError: showError,
  });
  const restoration = useMutation({
    mutationFn: () => restorePurchases(billing),
    onSuccess: (purchaseCount) =>
      showToast(
        purchaseCount > 0
          ? { message: t("buy.creditAdded"), kind: "success" }
          : { message: t("buy.nothingToRestore") },
      ),
    onError: showError,
  });

  return (
    <View style={styles.form}>
      {packsQuery.isPending && <PackOptionsSkeleton />}
      {packsQuery.isLoadingError && !isOffline && (
        <Banner
          hue="danger"
          icon={WarningCircleIcon}
          message={describeError(packsQuery.error)}
          action={{
            label: t("common:retry"),
            onPress: () => void packsQuery.refetch(),
          }}
        />
      )}
      {packs.map((pack) => (
        <PackOption
          key={pack.id}
          pack={pack}
          isSelected={pack === selectedPack}
          isDisabled={purchase.isPending}
          onPress={() => setSelectedId(pack.id)}
        />
      ))}
      <PurchaseNotice kind={notice ?? (isOffline ? "offline" : null)} />
      <View style={styles.buttons}>
        {selectedPack && (
          <Button
            label={t("buy.submit", { price: selectedPack.displayPrice })}
            hue="paid"
            isLoading={purchase.isPending}
            isDisabled={isOffline}
            onPress={() => purchase.mutate(selectedPack)}
          />
        )}
        <Button
          label={t("buy.restore")}
          variant="text"
          size="medium"
          isLoading={restoration.isPending}
          isDisabled={isOffline || purchase.isPending}
          onPress={() => restoration.mutate()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 10 },
  buttons: { gap: spacing.xs, marginTop: 6 },
});
