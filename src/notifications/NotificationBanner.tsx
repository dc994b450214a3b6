import { BellSlashIcon } from "phosphor-react-native/src/icons/BellSlash";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { usePermission } from "../services/usePermission";
import { Banner } from "../ui/Banner";

interface NotificationBannerProps {
  /** Shows the system prompt without a tap, if the user has never been asked. */
  shouldPrompt?: boolean;
}

/** Warns while the app may not post notifications. */
export function NotificationBanner({
  shouldPrompt = false,
}: NotificationBannerProps) {
  const { t } = useTranslation("notifications");
  const { status, requestPermission, openSettings } =
    usePermission("notifications");

  useEffect(() => {
    if (shouldPrompt && status === "undetermined") {
      void requestPermission();
    }
  }, [shouldPrompt, status, requestPermission]);

  async function enableNotifications() {
    // Android may still prompt after a denial; otherwise only the system settings can grant it.
    if ((await requestPermission()) !== "granted" && status === "denied") {
      openSettings();
    }
  }

  if (status === undefined || status === "granted") {
    return null;
  }
  return (
    <Banner
      isCompact
      icon={BellSlashIcon}
      message={t("banner.message")}
      action={{
        label: t("banner.action"),
        onPress: () => void enableNotifications(),
      }}
    />
  );
}
