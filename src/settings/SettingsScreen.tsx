import { router } from "expo-router";
import { DeviceMobileIcon } from "phosphor-react-native/src/icons/DeviceMobile";
import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import { SignOutIcon } from "phosphor-react-native/src/icons/SignOut";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { UserCircleIcon } from "phosphor-react-native/src/icons/UserCircle";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useCurrentUser } from "../auth/sessionStore";
import { isolateLeftToRight } from "../i18n/direction";
import { AutoDownloadRow } from "../media/settings/AutoDownloadRow";
import { NotificationsRow } from "../notifications/NotificationsRow";
import { formatPhoneNumber } from "../phone/phoneNumbers";
import { useServices } from "../services/useServices";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { SettingsGroup } from "../ui/settings/SettingsGroup";
import { SettingsRow } from "../ui/settings/SettingsRow";
import { spacing } from "../ui/theme/tokens";
import { AppearanceRow } from "./AppearanceRow";
import { confirmSignOut } from "./confirmSignOut";
import { DevicesRow } from "./devices/DevicesRow";
import { LanguageRow } from "./LanguageRow";
import { PrivacyGroup } from "./privacy/PrivacyGroup";

export function SettingsScreen() {
  const { t } = useTranslation("settings");
  const services = useServices();
  const user = useCurrentUser();

  return (
    <Screen
      isScrollable
      isPadded
      header={<ScreenHeader title={t("title")} />}
      style={styles.content}
    >
      <SettingsGroup title={t("account")}>
        <SettingsRow
          icon={UserCircleIcon}
          label={t("profile")}
          value={user.displayName}
          onPress={() => router.navigate("/settings/profile")}
        />
        <SettingsRow
          icon={DeviceMobileIcon}
          label={t("phone")}
          value={isolateLeftToRight(formatPhoneNumber(user.phone))}
        />
        <DevicesRow />
      </SettingsGroup>
      <SettingsGroup title={t("preferences")}>
        <LanguageRow />
        <AppearanceRow />
        <NotificationsRow />
        <AutoDownloadRow />
      </SettingsGroup>
      <PrivacyGroup />
      <SettingsGroup>
        <SettingsRow
          icon={InfoIcon}
          label={t("about.title")}
          onPress={() => router.navigate("/settings/about")}
        />
      </SettingsGroup>
      <SettingsGroup>
        <SettingsRow
          isDestructive
          icon={SignOutIcon}
          isIconDirectional
          label={t("signOut.action")}
          onPress={() => void confirmSignOut(services)}
        />
        <SettingsRow
          isDestructive
          icon={TrashIcon}
          label={t("deletion.title")}
          onPress={() => router.navigate("/settings/delete-account")}
        />
      </SettingsGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.sm },
});
