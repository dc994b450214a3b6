import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ConnectionBanner } from "../../connection/ConnectionBanner";
import { usePermission } from "../../services/usePermission";
import { Button } from "../../ui/Button";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { SettingsGroup } from "../../ui/settings/SettingsGroup";
import { PermissionDeniedState } from "../../ui/states/PermissionDeniedState";
import { spacing } from "../../ui/theme/tokens";
import { NearbyIntroduction } from "./NearbyIntroduction";
import { NearbyResults } from "./NearbyResults";
import { NearbyVisibilityRow } from "./NearbyVisibilityRow";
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
      {isVisible && !needsOptIn && (
        <SettingsGroup style={styles.visibility}>
          <NearbyVisibilityRow />
        </SettingsGroup>
      )}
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

const styles = StyleSheet.create({
  visibility: { paddingHorizontal: spacing.gutter, paddingVertical: 6 },
});
