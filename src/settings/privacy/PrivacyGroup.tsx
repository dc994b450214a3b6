import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { AddressBookIcon } from "phosphor-react-native/src/icons/AddressBook";
import { ProhibitIcon } from "phosphor-react-native/src/icons/Prohibit";
import { useTranslation } from "react-i18next";

import { useCurrentUser } from "../../auth/sessionStore";
import { showErrorToast } from "../../connection/showErrorToast";
import { NearbyVisibilityRow } from "../../discovery/nearby/NearbyVisibilityRow";
import { updateProfile } from "../../profile/requests";
import { SettingsGroup } from "../../ui/settings/SettingsGroup";
import { SettingsRow } from "../../ui/settings/SettingsRow";
import { SettingsSwitchRow } from "../../ui/settings/SettingsSwitchRow";

export function PrivacyGroup() {
  const { t } = useTranslation("settings");
  const user = useCurrentUser();
  const findability = useMutation({
    mutationFn: (findableByPhone: boolean) =>
      updateProfile({ findableByPhone }),
    onError: showErrorToast,
    // Rapid changes reach the server in order.
    scope: { id: "findableByPhone" },
  });

  return (
    <SettingsGroup title={t("privacy.title")}>
      <NearbyVisibilityRow />
      <SettingsSwitchRow
        icon={AddressBookIcon}
        label={t("privacy.findable")}
        description={t("privacy.findableDescription")}
        value={
          findability.isPending ? findability.variables : user.findableByPhone
        }
        onValueChange={findability.mutate}
      />
      <SettingsRow
        icon={ProhibitIcon}
        label={t("blocked.title")}
        onPress={() => router.navigate("/settings/blocked-users")}
      />
    </SettingsGroup>
  );
}
