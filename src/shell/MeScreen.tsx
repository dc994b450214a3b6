import { router, useScrollToTop } from "expo-router";
import { GearSixIcon } from "phosphor-react-native/src/icons/GearSix";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { ConnectionBanner } from "../connection/ConnectionBanner";
import { CreditCard } from "../credit/CreditCard";
import { CreditLinks } from "../credit/CreditLinks";
import { AutoDownloadRow } from "../media/settings/AutoDownloadRow";
import { PinCard } from "../profile/PinCard";
import { ProfileHeader } from "../profile/ProfileHeader";
import { DevicesRow } from "../settings/devices/DevicesRow";
import { LanguageRow } from "../settings/LanguageRow";
import { Screen } from "../ui/Screen";
import { SettingsGroup } from "../ui/settings/SettingsGroup";
import { SettingsRow } from "../ui/settings/SettingsRow";
import { spacing } from "../ui/theme/tokens";

export function MeScreen() {
  const { t } = useTranslation("settings");
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen
      isScrollable
      scrollRef={scrollRef}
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
          icon={GearSixIcon}
          label={t("title")}
          onPress={() => router.navigate("/settings")}
        />
        <LanguageRow />
        <AutoDownloadRow />
        <DevicesRow />
      </SettingsGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.lg },
});
