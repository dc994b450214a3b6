import { WalletIcon } from "phosphor-react-native/src/icons/Wallet";
import { useTranslation } from "react-i18next";

import { formatCents } from "../i18n/formatting";
import { Button } from "../ui/Button";
import { useIsNarrowScreen } from "../ui/useIsNarrowScreen";
import { openBuyCredit } from "./purchase/buyCreditStore";
import { useCredit } from "./useCredit";

export function BalanceButton() {
  const { t } = useTranslation("credit");
  const { data: credit } = useCredit();
  const isNarrowScreen = useIsNarrowScreen();
  const balance = credit && formatCents(credit.balanceCents);

  return (
    <Button
      label={balance ?? t("title")}
      accessibilityLabel={
        balance ? t("balanceButton", { balance }) : t("buy.title")
      }
      icon={isNarrowScreen ? undefined : WalletIcon}
      iconWeight="fill"
      variant="soft"
      hue="paid"
      size="small"
      onPress={openBuyCredit}
    />
  );
}
