import { router } from "expo-router";
import { DownloadSimpleIcon } from "phosphor-react-native/src/icons/DownloadSimple";
import { useTranslation } from "react-i18next";

import { SettingsRow } from "../../ui/settings/SettingsRow";

export function AutoDownloadRow() {
  const { t } = useTranslation("media");
  return (
    <SettingsRow
      icon={DownloadSimpleIcon}
      label={t("autoDownload.title")}
      onPress={() => router.navigate("/settings/auto-download")}
    />
  );
}
