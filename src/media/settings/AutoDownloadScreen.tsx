import { AirplaneTiltIcon } from "phosphor-react-native/src/icons/AirplaneTilt";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { SettingsGroup } from "../../ui/settings/SettingsGroup";
import { SettingsSwitchRow } from "../../ui/settings/SettingsSwitchRow";
import { spacing } from "../../ui/theme/tokens";
import {
  POLICY_NETWORKS,
  type PolicyNetwork,
} from "../downloads/downloadPolicy";
import {
  setRoaming,
  useDownloadSettingsStore,
} from "../downloads/downloadSettingsStore";
import { DownloadPolicyGroup } from "./DownloadPolicyGroup";
import { StorageGroup } from "./StorageGroup";

export function AutoDownloadScreen() {
  const { t } = useTranslation("media");
  const isRoaming = useDownloadSettingsStore((settings) => settings.isRoaming);
  const [network, setNetwork] = useState<PolicyNetwork>("wifi");

  return (
    <Screen
      isScrollable
      isPadded
      header={<ScreenHeader title={t("autoDownload.title")} />}
      style={styles.content}
    >
      <SegmentedControl
        segments={POLICY_NETWORKS.map((value) => ({
          value,
          label: t(`autoDownload.networks.${value}`),
        }))}
        value={network}
        onChange={setNetwork}
      />
      <DownloadPolicyGroup key={network} network={network} />
      <SettingsGroup footnote={t("autoDownload.roamingFootnote")}>
        <SettingsSwitchRow
          icon={AirplaneTiltIcon}
          label={t("autoDownload.isRoaming")}
          value={isRoaming}
          onValueChange={setRoaming}
        />
      </SettingsGroup>
      <StorageGroup />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xl } });
