import { useQuery } from "@tanstack/react-query";
import { BroadcastIcon } from "phosphor-react-native/src/icons/Broadcast";
import { ChatTeardropTextIcon } from "phosphor-react-native/src/icons/ChatTeardropText";
import { EyeIcon } from "phosphor-react-native/src/icons/Eye";
import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { UserPlusIcon } from "phosphor-react-native/src/icons/UserPlus";
import { UsersThreeIcon } from "phosphor-react-native/src/icons/UsersThree";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { requestApi } from "../api/client";
import type { NotificationCategory } from "../services/PushGateway";
import { Banner } from "../ui/Banner";
import type { IconComponent } from "../ui/Icon";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { SettingsGroup } from "../ui/settings/SettingsGroup";
import { SettingsSwitchRow } from "../ui/settings/SettingsSwitchRow";
import { spacing } from "../ui/theme/tokens";
import { NotificationBanner } from "./NotificationBanner";
import {
  NOTIFICATION_CATEGORIES,
  setCategoryEnabled,
  usePreferenceStore,
} from "./preferenceStore";

const CATEGORY_ICONS: Record<NotificationCategory, IconComponent> = {
  messages: ChatTeardropTextIcon,
  groups: UsersThreeIcon,
  calls: PhoneIcon,
  friend_requests: UserPlusIcon,
  channels: BroadcastIcon,
};

export function NotificationSettingsScreen() {
  const { t } = useTranslation("notifications");
  const { disabledCategories, showsPreviews } = usePreferenceStore();
  const { data: pushStatus } = useQuery({
    queryKey: ["pushStatus"],
    queryFn: () => requestApi("get", "/push-status"),
  });

  return (
    <Screen
      isScrollable
      isPadded
      header={<ScreenHeader title={t("settings.title")} />}
      style={styles.content}
    >
      <NotificationBanner />
      <SettingsGroup
        title={t("settings.categories")}
        footnote={t("settings.muteNote")}
      >
        {NOTIFICATION_CATEGORIES.map((category) => (
          <SettingsSwitchRow
            key={category}
            icon={CATEGORY_ICONS[category]}
            label={t(`categories.${category}`)}
            value={!disabledCategories.includes(category)}
            onValueChange={(isEnabled) =>
              setCategoryEnabled(category, isEnabled)
            }
          />
        ))}
      </SettingsGroup>
      <SettingsGroup footnote={t("settings.previewNote")}>
        <SettingsSwitchRow
          icon={EyeIcon}
          label={t("settings.previews")}
          value={showsPreviews}
          onValueChange={(value) =>
            usePreferenceStore.setState({ showsPreviews: value })
          }
        />
      </SettingsGroup>
      {pushStatus?.isAvailable === false && (
        <Banner hue="neutral" icon={InfoIcon} message={t("settings.noPush")} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.sm },
});
