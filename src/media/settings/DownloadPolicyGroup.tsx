import { FileIcon } from "phosphor-react-native/src/icons/File";
import { GaugeIcon } from "phosphor-react-native/src/icons/Gauge";
import { ImageIcon } from "phosphor-react-native/src/icons/Image";
import { MicrophoneIcon } from "phosphor-react-native/src/icons/Microphone";
import { VideoCameraIcon } from "phosphor-react-native/src/icons/VideoCamera";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "../../ui/overlays/Sheet";
import { SettingsGroup } from "../../ui/settings/SettingsGroup";
import { SettingsRadioRow } from "../../ui/settings/SettingsRadioRow";
import { SettingsRow } from "../../ui/settings/SettingsRow";
import { SettingsSwitchRow } from "../../ui/settings/SettingsSwitchRow";
import {
  MEDIA_CATEGORIES,
  type PolicyNetwork,
} from "../downloads/downloadPolicy";
import {
  updateDownloadPolicy,
  useDownloadSettingsStore,
} from "../downloads/downloadSettingsStore";

const MAX_MB_OPTIONS = [1, 5, 10, 25, 50, 100];
const CATEGORY_ICONS = {
  photos: ImageIcon,
  video: VideoCameraIcon,
  audio: MicrophoneIcon,
  files: FileIcon,
};

export function DownloadPolicyGroup({ network }: { network: PolicyNetwork }) {
  const { t } = useTranslation("media");
  const policy = useDownloadSettingsStore(({ policies }) => policies[network]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectMaxMb(maxMb: number) {
    updateDownloadPolicy(network, { maxMb });
    setIsSheetOpen(false);
  }

  return (
    <>
      <SettingsGroup footnote={t("autoDownload.policyFootnote")}>
        {MEDIA_CATEGORIES.map((category) => (
          <SettingsSwitchRow
            key={category}
            icon={CATEGORY_ICONS[category]}
            label={t(`autoDownload.categories.${category}`)}
            value={policy[category]}
            onValueChange={(isEnabled) =>
              updateDownloadPolicy(network, { [category]: isEnabled })
            }
          />
        ))}
        <SettingsRow
          icon={GaugeIcon}
          label={t("autoDownload.sizeLimit")}
          value={t("size.megabytes", { size: policy.maxMb })}
          onPress={() => setIsSheetOpen(true)}
        />
      </SettingsGroup>
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t("autoDownload.sizeLimit")}
        description={t("autoDownload.sizeLimitDescription")}
      >
        <SettingsGroup>
          {MAX_MB_OPTIONS.map((maxMb) => (
            <SettingsRadioRow
              key={maxMb}
              label={t("size.megabytes", { size: maxMb })}
              isSelected={maxMb === policy.maxMb}
              onPress={() => selectMaxMb(maxMb)}
            />
          ))}
        </SettingsGroup>
      </Sheet>
    </>
  );
}
