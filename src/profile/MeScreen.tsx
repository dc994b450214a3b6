import { router } from "expo-router";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { GearSixIcon } from "phosphor-react-native/src/icons/GearSix";
import { UserPlusIcon } from "phosphor-react-native/src/icons/UserPlus";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useCurrentUser } from "../auth/sessionStore";
import { ConnectionBanner } from "../connection/ConnectionBanner";
import { CreditCard } from "../credit/CreditCard";
import { CreditLinks } from "../credit/CreditLinks";
import { AutoDownloadRow } from "../media/settings/AutoDownloadRow";
import { LanguageRow } from "../settings/LanguageRow";
import { Screen } from "../ui/Screen";
import { SettingsGroup } from "../ui/settings/SettingsGroup";
import { SettingsRow } from "../ui/settings/SettingsRow";
import { spacing } from "../ui/theme/tokens";
import { PinCard } from "./PinCard";
import { ProfileHeader } from "./ProfileHeader";
import { sharePin } from "./sharePin";

export function MeScreen() {
  const { t } = useTranslation(["profile", "settings"]);
  const { pin } = useCurrentUser();

  return (
    <Screen
      isScrollable
      isPadded
      header={<ConnectionBanner />}
      style={styles.content}
    >
      <ProfileHeader />
      <CreditCard />
      <PinCard />
      <CreditLinks />
      <SettingsGroup>
        <SettingsRow
          icon={UserPlusIcon}
          label={t("findByPin")}
          onPress={() => router.push("/find-by-pin")}
        />
        <SettingsRow
          icon={ExportIcon}
          label={t("pin.share")}
          onPress={() => sharePin(pin)}
        />
      </SettingsGroup>
      <SettingsGroup>
        <SettingsRow
          icon={GearSixIcon}
          label={t("settings:title")}
          onPress={() => router.push("/settings")}
        />
        <LanguageRow />
        <AutoDownloadRow />
      </SettingsGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.lg },
});
