import { openURL } from "expo-linking";
import { ShieldWarningIcon } from "phosphor-react-native/src/icons/ShieldWarning";
import { useTranslation } from "react-i18next";

import { showErrorToast } from "../connection/showErrorToast";
import { confirmSignOut } from "../settings/confirmSignOut";
import { useServices } from "../services/useServices";
import { Screen } from "../ui/Screen";
import { EmptyState } from "../ui/states/EmptyState";

const SUPPORT_EMAIL: string | undefined = process.env.EXPO_PUBLIC_SUPPORT_EMAIL;

export function SuspensionScreen() {
  const { t } = useTranslation(["moderation", "settings"]);
  const services = useServices();
  return (
    <Screen>
      <EmptyState
        icon={ShieldWarningIcon}
        hue="danger"
        title={t("suspension.title")}
        message={t("suspension.message")}
        action={
          SUPPORT_EMAIL
            ? {
                label: SUPPORT_EMAIL,
                onPress: () =>
                  void openURL(`mailto:${SUPPORT_EMAIL}`).catch(showErrorToast),
              }
            : undefined
        }
        secondaryAction={{
          label: t("settings:signOut.action"),
          onPress: () => void confirmSignOut(services),
        }}
      />
    </Screen>
  );
}
