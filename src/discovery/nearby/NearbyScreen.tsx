import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import { useTranslation } from "react-i18next";

import { ConnectionBanner } from "../../connection/ConnectionBanner";
import { usePermission } from "../../services/usePermission";
import { Button } from "../../ui/Button";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { PermissionDeniedState } from "../../ui/states/PermissionDeniedState";
import { NearbyIntroduction } from "./NearbyIntroduction";
import { NearbyResults } from "./NearbyResults";
import { useNearbyVisibility } from "./useNearbyVisibility";

export function NearbyScreen() {
  const { t } = useTranslation("discovery");
  const { status, requestPermission, openSettings } = usePermission("location");
  const { isVisible, setVisible, isSaving } = useNearbyVisibility();
  const needsOptIn =
    status === "undetermined" || (status === "granted" && !isVisible);

  async function enableNearby() {
    if ((await requestPermission()) === "granted") {
      setVisible(true);
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={t("nearby.title")} />}
      footer={
        needsOptIn && (
          <Button
            label={t("nearby.enable")}
            isLoading={isSaving}
            onPress={() => void enableNearby()}
          />
        )
      }
    >
      <ConnectionBanner />
      {needsOptIn && <NearbyIntroduction />}
      {status === "denied" && (
        <PermissionDeniedState
          icon={MapPinIcon}
          title={t("nearby.denied.title")}
          message={t("nearby.denied.message")}
          onOpenSettings={openSettings}
        />
      )}
      {status === "granted" && isVisible && <NearbyResults />}
    </Screen>
  );
}
