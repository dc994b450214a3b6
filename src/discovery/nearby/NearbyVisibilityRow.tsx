import { router } from "expo-router";
import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import { useTranslation } from "react-i18next";

import { SettingsSwitchRow } from "../../ui/settings/SettingsSwitchRow";
import { useNearbyVisibility } from "./useNearbyVisibility";

/** Turning it on opens Nearby, which explains what is shared and requests the permission. */
export function NearbyVisibilityRow() {
  const { t } = useTranslation("discovery");
  const { isVisible, setVisible, isSaving } = useNearbyVisibility();
  return (
    <SettingsSwitchRow
      icon={MapPinIcon}
      label={t("nearby.visibility")}
      value={isVisible}
      isDisabled={isSaving}
      onValueChange={(value) =>
        value ? router.navigate("/nearby") : setVisible(false)
      }
    />
  );
}
