import { router } from "expo-router";
import { GlobeIcon } from "phosphor-react-native/src/icons/Globe";
import { ReceiptIcon } from "phosphor-react-native/src/icons/Receipt";
import { useTranslation } from "react-i18next";

import { SettingsGroup } from "../ui/settings/SettingsGroup";
import { SettingsRow } from "../ui/settings/SettingsRow";

export function CreditLinks() {
  const { t } = useTranslation(["credit", "rates"]);

  return (
    <SettingsGroup>
      <SettingsRow
        icon={ReceiptIcon}
        label={t("activity.title")}
        onPress={() => router.navigate("/credit/activity")}
      />
      <SettingsRow
        icon={GlobeIcon}
        label={t("rates:title")}
        onPress={() => router.navigate("/credit/rates")}
      />
    </SettingsGroup>
  );
}
