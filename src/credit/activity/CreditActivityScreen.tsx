import { useTranslation } from "react-i18next";

import { ConnectionBanner } from "../../connection/ConnectionBanner";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { BalanceButton } from "../BalanceButton";
import { LedgerEntryList } from "./LedgerEntryList";

export function CreditActivityScreen() {
  const { t } = useTranslation("credit");

  return (
    <Screen
      header={
        <ScreenHeader title={t("activity.title")} actions={<BalanceButton />} />
      }
    >
      <ConnectionBanner />
      <LedgerEntryList />
    </Screen>
  );
}
