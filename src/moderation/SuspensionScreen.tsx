import { ShieldWarningIcon } from "phosphor-react-native/src/icons/ShieldWarning";
import { useTranslation } from "react-i18next";

import { confirmSignOut } from "../settings/confirmSignOut";
import { useServices } from "../services/useServices";
import { Screen } from "../ui/Screen";
import { EmptyState } from "../ui/states/EmptyState";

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
        secondaryAction={{
          label: t("settings:signOut.action"),
          onPress: () => void confirmSignOut(services),
        }}
      />
    </Screen>
  );
}
