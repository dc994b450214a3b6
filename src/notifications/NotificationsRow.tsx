import { router } from "expo-router";
import { BellIcon } from "phosphor-react-native/src/icons/Bell";
import { useTranslation } from "react-i18next";

import { SettingsRow } from "../ui/settings/SettingsRow";

export function NotificationsRow() {
  const { t } = useTranslation("notifications");
  return (
    <SettingsRow
      icon={BellIcon}
      label={t("settings.title")}
      onPress={() => router.navigate("/settings/notifications")}
    />
  );
}
