import { router } from "expo-router";
import { DevicesIcon } from "phosphor-react-native/src/icons/Devices";
import { useTranslation } from "react-i18next";

import { formatCount } from "../../i18n/formatting";
import { SettingsRow } from "../../ui/settings/SettingsRow";
import { useDeviceSessions } from "./useDeviceSessions";

export function DevicesRow() {
  const { t } = useTranslation("settings");
  const { data: sessions } = useDeviceSessions();

  return (
    <SettingsRow
      icon={DevicesIcon}
      label={t("devices.title")}
      value={sessions && formatCount(sessions.length)}
      onPress={() => router.navigate("/settings/devices")}
    />
  );
}
