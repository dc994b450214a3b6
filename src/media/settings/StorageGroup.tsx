import { useMutation, useQuery } from "@tanstack/react-query";
import { BroomIcon } from "phosphor-react-native/src/icons/Broom";
import { HardDrivesIcon } from "phosphor-react-native/src/icons/HardDrives";
import { useTranslation } from "react-i18next";

import { showErrorToast } from "../../connection/showErrorToast";
import { useServices } from "../../services/useServices";
import { requestConfirmation } from "../../ui/overlays/dialogStore";
import { SettingsGroup } from "../../ui/settings/SettingsGroup";
import { SettingsRow } from "../../ui/settings/SettingsRow";
import { clearCache } from "../downloads/downloads";
import { formatFileSize } from "../formatFileSize";

export function StorageGroup() {
  const { t } = useTranslation("media");
  const { files } = useServices();
  const { data: sizeBytes, refetch } = useQuery({
    queryKey: ["cacheSize"],
    queryFn: () => files.cache.getSizeBytes(),
    gcTime: 0,
  });
  const deletion = useMutation({
    mutationFn: () => clearCache(files),
    onError: showErrorToast,
    onSettled: () => refetch(),
  });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t("storage.clearTitle"),
      message: t("storage.clearMessage"),
      confirmLabel: t("storage.clearConfirm"),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  return (
    <SettingsGroup title={t("storage.title")}>
      <SettingsRow
        icon={HardDrivesIcon}
        label={t("storage.used")}
        value={sizeBytes === undefined ? undefined : formatFileSize(sizeBytes)}
      />
      <SettingsRow
        isDestructive
        icon={BroomIcon}
        label={t("storage.clear")}
        onPress={() => void confirmDeletion()}
      />
    </SettingsGroup>
  );
}
