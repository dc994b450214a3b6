import { useMutation } from "@tanstack/react-query";
import { BroadcastIcon } from "phosphor-react-native/src/icons/Broadcast";
import { ChatsCircleIcon } from "phosphor-react-native/src/icons/ChatsCircle";
import { DevicesIcon } from "phosphor-react-native/src/icons/Devices";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { UserCircleIcon } from "phosphor-react-native/src/icons/UserCircle";
import { WalletIcon } from "phosphor-react-native/src/icons/Wallet";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { deleteAccount } from "../auth/deleteAccount";
import { RequestErrorBanner } from "../connection/RequestErrorBanner";
import { useCredit } from "../credit/useCredit";
import { formatCents } from "../i18n/formatting";
import { useServices } from "../services/useServices";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { IconCircle } from "../ui/IconCircle";
import { requestConfirmation } from "../ui/overlays/dialogStore";
import { showToast } from "../ui/overlays/toastStore";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { SettingsGroup } from "../ui/settings/SettingsGroup";
import { SettingsRow } from "../ui/settings/SettingsRow";
import { Text } from "../ui/Text";
import { spacing } from "../ui/theme/tokens";

const CONSEQUENCES = [
  { name: "profile", icon: UserCircleIcon },
  { name: "channels", icon: BroadcastIcon },
  { name: "chats", icon: ChatsCircleIcon },
  { name: "devices", icon: DevicesIcon },
] as const;

function useCreditWarning(): string | null {
  const { t } = useTranslation("settings");
  const { data: credit } = useCredit();

  if (!credit) {
    return t("deletion.unknownCreditWarning");
  }
  return credit.balanceCents > 0
    ? t("deletion.creditWarning", { balance: formatCents(credit.balanceCents) })
    : null;
}

export function DeleteAccountScreen() {
  const { t } = useTranslation("settings");
  const services = useServices();
  const creditWarning = useCreditWarning();
  const deletion = useMutation({
    mutationFn: () => deleteAccount(services),
    onSuccess: () =>
      showToast({ message: t("deletion.done"), kind: "success" }),
  });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t("deletion.confirmTitle"),
      message: creditWarning ?? t("deletion.summary"),
      confirmLabel: t("deletion.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  const footer = (
    <>
      <RequestErrorBanner error={deletion.error} />
      <Button
        hue="danger"
        label={t("deletion.submit")}
        isLoading={deletion.isPending}
        onPress={() => void confirmDeletion()}
      />
    </>
  );

  return (
    <Screen
      isScrollable
      isPadded
      header={<ScreenHeader title={t("deletion.title")} />}
      footer={footer}
      style={styles.content}
    >
      <View style={styles.summary}>
        <IconCircle icon={TrashIcon} size={72} hue="danger" />
        <Text tone="muted" align="center">
          {t("deletion.summary")}
        </Text>
      </View>
      {creditWarning !== null && (
        <Banner icon={WalletIcon} message={creditWarning} />
      )}
      <SettingsGroup>
        {CONSEQUENCES.map(({ name, icon }) => (
          <SettingsRow
            key={name}
            icon={icon}
            label={t(`deletion.${name}.title`)}
            description={t(`deletion.${name}.description`)}
          />
        ))}
      </SettingsGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  summary: { alignItems: "center", gap: spacing.md, padding: spacing.sm },
});
